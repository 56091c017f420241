import type { ReactElement } from "react";

import { Chip, ChipGroup } from "../../../components/base/Chip";
import { EVENT_KIND_BADGES } from "../../../components/entityIcons";
import { useDateFormatter } from "../../../components/useDateFormatter";
import type { CaptureRow } from "../../../domain/captureDraft/draft";
import { getRowSchedule } from "../../../domain/captureDraft/rowChanges";
import type { DateFormatter } from "../../../domain/dateFormatter";
import { EVENT_KIND_LABELS } from "../../../domain/events/occurrences";
import { PRIORITY_LABELS } from "../../../domain/tasks/priorities";
import { REPEAT_LABELS } from "../../../domain/tasks/repeats";
import { useLists } from "../../../hooks/lists/useLists";
import { ROW_TYPE_STYLES } from "../rowTypes";
import type { RowEditorName } from "./RowEditorSheet";

function describeType({ type, eventKind, person }: CaptureRow): string {
  if (type !== "event") return ROW_TYPE_STYLES[type].label;
  return [EVENT_KIND_LABELS[eventKind], person].filter(Boolean).join(" · ");
}

function describeDate(row: CaptureRow, formatter: DateFormatter): string {
  if (row.date === null) return "No date";
  if (row.type === "event") return formatter.formatSchedule(getRowSchedule(row, formatter.today));
  if (row.type !== "task") return formatter.formatRelativeDay(row.date);
  return [formatter.formatDue(row.date, row.time), row.repeat && REPEAT_LABELS[row.repeat]]
    .filter(Boolean)
    .join(" · ");
}

type Props = { row: CaptureRow; onOpenEditor: (name: RowEditorName) => void };

export function RowChips({ row, onOpenEditor }: Props): ReactElement {
  const list = useLists().find(({ id }) => id === row.listId);
  const typeText = describeType(row);
  const dateText = describeDate(row, useDateFormatter());
  const isTask = row.type === "task";
  return (
    <ChipGroup>
      <Chip
        text={typeText}
        label={`Type, ${typeText}`}
        tone={ROW_TYPE_STYLES[row.type].tone}
        icon={row.type === "event" ? EVENT_KIND_BADGES[row.eventKind].icon : ROW_TYPE_STYLES[row.type].icon}
        onPress={() => onOpenEditor("type")}
      />
      <Chip
        text={dateText}
        label={`Date, ${dateText}`}
        tone={row.date === null ? "neutral" : "primary"}
        icon={isTask && row.repeat ? "repeat" : "calendar-outline"}
        onPress={() => onOpenEditor("date")}
      />
      {list && (
        <Chip
          text={list.name}
          label={`List, ${list.name}${list.sharedId === null ? "" : ", shared"}`}
          dotColor={list.color}
          trailingIcon={list.sharedId === null ? undefined : "people-outline"}
          onPress={() => onOpenEditor("list")}
        />
      )}
      {isTask && row.priority !== "none" && (
        <Chip
          text={PRIORITY_LABELS[row.priority]}
          label={`Priority, ${PRIORITY_LABELS[row.priority]}`}
          tone={row.priority === "high" ? "danger" : "neutral"}
          icon="flag"
          onPress={() => onOpenEditor("priority")}
        />
      )}
    </ChipGroup>
  );
}
