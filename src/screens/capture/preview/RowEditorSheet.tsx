import type { ReactElement } from "react";

import { Button } from "../../../components/base/Button";
import { Chip, ChipGroup } from "../../../components/base/Chip";
import { Icon } from "../../../components/base/Icon";
import { Text } from "../../../components/base/Text";
import { TextField } from "../../../components/inputs/TextField";
import { ChoiceSheet } from "../../../components/overlays/ChoiceSheet";
import { Sheet } from "../../../components/overlays/Sheet";
import { createListChoices, PRIORITY_CHOICES, REPEAT_CHOICES } from "../../../components/pickers/choices";
import { DueDateFields } from "../../../components/pickers/DueDateFields";
import { EventKindChips } from "../../../components/pickers/EventKindChips";
import { EventScheduleFields } from "../../../components/pickers/EventScheduleFields";
import { ChoiceRows } from "../../../components/rows/ChoiceRows";
import { useDateFormatter } from "../../../components/useDateFormatter";
import type { CaptureRow, CaptureRowFields } from "../../../domain/captureDraft/draft";
import { getRowSchedule } from "../../../domain/captureDraft/rowChanges";
import { findTextError, personSchema } from "../../../domain/text/textFields";
import { useLists } from "../../../hooks/lists/useLists";
import { ROW_TYPE_STYLES, ROW_TYPES } from "../rowTypes";

export type RowEditorName = "type" | "date" | "list" | "priority";

type FieldProps = { row: CaptureRow; onEdit: (fields: Partial<CaptureRowFields>) => void };

// A note is the whole text, so it is chosen in the sheet's type picker and not per row.
const TYPE_CHOICES = ROW_TYPES.filter((type) => type !== "note").map((value) => ({
  value,
  label: ROW_TYPE_STYLES[value].label,
  leading: <Icon name={ROW_TYPE_STYLES[value].icon} color="textSecondary" />,
}));

function TypeFields({ row, onEdit }: FieldProps): ReactElement {
  return (
    <>
      <ChoiceRows
        label="Type"
        choices={TYPE_CHOICES}
        value={row.type}
        onSelect={(type) => onEdit({ type })}
      />
      {row.type === "event" && (
        <>
          <EventKindChips value={row.eventKind} onChange={(eventKind) => onEdit({ eventKind })} />
          <TextField
            label="Person"
            placeholder="Who is it about?"
            autoCapitalize="words"
            value={row.person ?? ""}
            error={findTextError(personSchema, row.person ?? "")}
            onChangeText={(person) => onEdit({ person })}
          />
        </>
      )}
    </>
  );
}

function DateFields({ row, onEdit }: FieldProps): ReactElement {
  const { today } = useDateFormatter();

  function changeDate(date: string | null): void {
    onEdit(date === null ? { date, time: null, repeat: null } : { date });
  }

  if (row.type === "event") {
    return (
      <EventScheduleFields
        schedule={getRowSchedule(row, today)}
        onChange={({ startDate, endDate, startTime, endTime }) =>
          onEdit({ date: startDate, endDate, time: startTime, endTime })
        }
      />
    );
  }
  if (row.type !== "task") return <DueDateFields date={row.date} onDateChange={changeDate} />;
  return (
    <>
      <DueDateFields
        date={row.date}
        onDateChange={changeDate}
        time={row.time}
        onTimeChange={(time) => onEdit({ date: row.date ?? today, time })}
      />
      <Text variant="label" color="textSecondary">
        Repeat
      </Text>
      <ChipGroup role="radiogroup" aria-label="Repeat">
        {REPEAT_CHOICES.map(({ value, label }) => (
          <Chip
            key={label}
            text={label}
            isSelected={value === row.repeat}
            onPress={() => onEdit({ repeat: value })}
          />
        ))}
      </ChipGroup>
    </>
  );
}

type Props = FieldProps & { name: RowEditorName; onClose: () => void };

export function RowEditorSheet({ name, row, onEdit, onClose }: Props): ReactElement {
  const lists = useLists();
  if (name === "list") {
    return (
      <ChoiceSheet
        title="List"
        choices={createListChoices(lists)}
        value={row.listId}
        onSelect={(listId) => onEdit({ listId })}
        onClose={onClose}
      />
    );
  }
  if (name === "priority") {
    return (
      <ChoiceSheet
        title="Priority"
        choices={PRIORITY_CHOICES}
        value={row.priority}
        onSelect={(priority) => onEdit({ priority })}
        onClose={onClose}
      />
    );
  }
  const Fields = name === "type" ? TypeFields : DateFields;
  return (
    <Sheet
      title={name === "type" ? "What is it?" : "When?"}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Fields row={row} onEdit={onEdit} />
    </Sheet>
  );
}
