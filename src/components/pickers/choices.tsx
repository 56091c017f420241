import { PRIORITY_LABELS } from "../../domain/tasks/priorities";
import { REPEAT_LABELS } from "../../domain/tasks/repeats";
import type { List, Priority, RepeatFrequency } from "../../types/entities";
import { ColorDot } from "../base/ColorDot";
import { Icon } from "../base/Icon";
import { PRIORITY_COLORS } from "../entityIcons";
import type { Choice } from "../rows/ChoiceRows";

export const REPEAT_CHOICES: Choice<RepeatFrequency | null>[] = [
  { value: null, label: "Never", leading: <Icon name="remove" color="textSecondary" /> },
  ...(Object.keys(REPEAT_LABELS) as RepeatFrequency[]).map((value) => ({
    value,
    label: REPEAT_LABELS[value],
    leading: <Icon name="repeat" color="textSecondary" />,
  })),
];

export const PRIORITY_CHOICES: Choice<Priority>[] = (Object.keys(PRIORITY_LABELS) as Priority[]).map(
  (value) => ({
    value,
    label: PRIORITY_LABELS[value],
    leading: <Icon name={value === "none" ? "flag-outline" : "flag"} color={PRIORITY_COLORS[value]} />,
  }),
);

export function createListChoices(lists: List[]): Choice<string>[] {
  return lists.map((list) => ({
    value: list.id,
    label: list.name,
    leading: <ColorDot color={list.color} size={10} />,
    detail: list.sharedId === null ? undefined : "Shared",
  }));
}
