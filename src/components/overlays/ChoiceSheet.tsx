import type { ReactElement } from "react";

import { Sheet } from "./Sheet";
import { type Choice, ChoiceRows } from "../rows/ChoiceRows";

type Props<Value> = {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** Picks one of several values, and closes. */
export function ChoiceSheet<Value>({ title, choices, value, onSelect, onClose }: Props<Value>): ReactElement {
  function select(nextValue: Value): void {
    onClose();
    onSelect(nextValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceRows label={title} choices={choices} value={value} onSelect={select} />
    </Sheet>
  );
}
