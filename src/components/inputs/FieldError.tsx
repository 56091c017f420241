import type { ReactElement } from "react";

import { Text } from "../base/Text";

type Props = { message: string | null | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  );
}
