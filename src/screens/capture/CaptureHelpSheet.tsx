import type { ReactElement } from "react";

import { listHighlights } from "./highlights";
import { HighlightedText } from "../../components/base/HighlightedText";
import { Text } from "../../components/base/Text";
import { Card } from "../../components/layout/Card";
import { Sheet } from "../../components/overlays/Sheet";
import { parseCapture } from "../../domain/capture/parseCapture";

const TOPICS = [
  { title: "Several at once", examples: ["Buy milk tomorrow and call the dentist on Friday at 3"] },
  { title: "Dates and times", examples: ["Renew the passport in two weeks", "Ring Sam tonight"] },
  { title: "Repeats", examples: ["Put the bins out every Tuesday", "Pay rent on the 1st of every month"] },
  { title: "Events", examples: ["Dad away Dec 3 to 5", "Mia’s birthday is August 9"] },
  { title: "Questions", examples: ["Does the lease allow pets?"] },
  {
    title: "Lists and priority",
    examples: ["Add eggs and bread to groceries", "Send the report #work urgent"],
  },
  {
    title: "Changing your mind",
    examples: ["Call Mom Tuesday, no wait, Wednesday", "Wash the car, scratch that"],
  },
];

/** The examples are highlighted by the parser itself. Any date and these two lists will do. */
const EXAMPLE_CONTEXT = {
  referenceDateTime: "2027-01-13T10:00",
  lists: ["Groceries", "Work"].map((name) => ({ id: name, name })),
  dateOrder: "MDY",
} as const;

export function CaptureHelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="What you can say" onClose={onClose}>
      <Text color="textSecondary">
        Say or type it the way you would tell a friend. If a highlighted phrase is really part of the title,
        tap it.
      </Text>
      {TOPICS.map(({ title, examples }) => (
        <Card key={title} variant="padded" tabIndex={0}>
          <Text role="heading" variant="label" color="accent">
            {title}
          </Text>
          {examples.map((text) => (
            <HighlightedText
              key={text}
              text={text}
              highlights={listHighlights(text, parseCapture(text, EXAMPLE_CONTEXT))}
            />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}
