import type { ReactElement } from "react";

import { Text } from "../base/Text";

/** More than two lines hold on the widest screen. */
const MAX_PREVIEW_LENGTH = 400;

/** A line that ends without punctuation gets a dot to separate it from the next. */
function joinLines(text: string): string {
  return text.replace(/([.!?:]?)\s*\n\s*/g, (_, punctuation: string) => `${punctuation || " ·"} `);
}

/** The start of an item's text, under the title of its row. */
export function RowPreview({ text }: { text: string }): ReactElement | null {
  if (text === "") return null;
  return (
    <Text variant="detail" color="textSecondary" numberOfLines={2}>
      {joinLines(text.slice(0, MAX_PREVIEW_LENGTH))}
    </Text>
  );
}
