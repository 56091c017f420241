import type { ReactElement } from "react";

import { IconButton } from "./IconButton";

type Props = {
  /** What is starred, for screen readers: "Star Groceries". */
  name: string;
  isStarred: boolean;
  variant?: "outlined" | "plain";
  onPress: () => void;
};

export function StarButton({ name, isStarred, variant, onPress }: Props): ReactElement {
  return (
    <IconButton
      label={`${isStarred ? "Unstar" : "Star"} ${name}`}
      icon={isStarred ? "star" : "star-outline"}
      color={isStarred ? "favorite" : undefined}
      variant={variant}
      onPress={onPress}
    />
  );
}
