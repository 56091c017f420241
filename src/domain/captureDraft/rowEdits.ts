import type { TextRange } from "../../types/entities";
import type { CaptureSpanKind } from "../capture/types";
import { INBOX_ID } from "../newEntities";
import {
  type CaptureDraft,
  type CaptureRow,
  type CaptureRowFields,
  isEditOfRow,
  type RowEdit,
  startsInRange,
} from "./draft";

function updateRowEdit(
  draft: CaptureDraft,
  row: CaptureRow,
  update: (edit: RowEdit) => RowEdit,
): CaptureDraft {
  const existingEdit = draft.rowEdits.find((edit) => isEditOfRow(edit, row));
  const edit = existingEdit ?? {
    range: row.sourceRange,
    ordinal: row.ordinal,
    fields: {},
    removedTitle: null,
  };
  return { ...draft, rowEdits: [...draft.rowEdits.filter((other) => other !== existingEdit), update(edit)] };
}

/** Makes the parser leave the words of `range` in the title. A title that the user has rewritten gains them too. */
export function rejectRange(draft: CaptureDraft, range: TextRange): CaptureDraft {
  const { startIndex, endIndex } = range;
  const rowEdits = draft.rowEdits.map((edit) => {
    if (!startsInRange(range, edit.range) || edit.fields.title === undefined) return edit;
    return {
      ...edit,
      fields: { ...edit.fields, title: `${edit.fields.title} ${draft.text.slice(startIndex, endIndex)}` },
    };
  });
  return { ...draft, rowEdits, rejectedRanges: [...draft.rejectedRanges, { startIndex, endIndex }] };
}

/** Returns the kinds of phrase that `fields` clears. */
function listClearedKinds(fields: Partial<CaptureRowFields>): CaptureSpanKind[] {
  if (fields.date === null) return ["date", "time", "repeat"];
  const kinds: (CaptureSpanKind | false)[] = [
    fields.time === null && "time",
    fields.repeat === null && "repeat",
    fields.priority === "none" && "priority",
    fields.listId === INBOX_ID && "list",
  ];
  return kinds.filter((kind) => kind !== false);
}

/** Overrides `fields` of a row. Clearing a field rejects the phrase that it was read from. */
export function editRow(
  draft: CaptureDraft,
  row: CaptureRow,
  fields: Partial<CaptureRowFields>,
): CaptureDraft {
  const clearedKinds = listClearedKinds(fields);
  // A phrase outside the row's source, such as an opening date, belongs to other rows too.
  const clearedSpans = row.spans.filter(
    (span) => clearedKinds.includes(span.kind) && startsInRange(span, row.sourceRange),
  );
  const editedDraft = updateRowEdit(draft, row, (edit) => ({
    ...edit,
    fields: { ...edit.fields, ...fields },
  }));
  return clearedSpans.reduce(rejectRange, editedDraft);
}

export function removeRow(draft: CaptureDraft, row: CaptureRow): CaptureDraft {
  return updateRowEdit(draft, row, (edit) => ({ ...edit, removedTitle: row.title }));
}

export function restoreRemovedRows(draft: CaptureDraft): CaptureDraft {
  return { ...draft, rowEdits: draft.rowEdits.map((edit) => ({ ...edit, removedTitle: null })) };
}

/** Undoes the split between `rowAbove` and `row`. A rewritten title above gains the joined row's. */
export function joinRows(draft: CaptureDraft, rowAbove: CaptureRow, row: CaptureRow): CaptureDraft {
  const rowEdits = draft.rowEdits
    .filter((edit) => !isEditOfRow(edit, row))
    .map((edit) =>
      isEditOfRow(edit, rowAbove) && edit.fields.title !== undefined
        ? { ...edit, fields: { ...edit.fields, title: `${rowAbove.title} ${row.title}` } }
        : edit,
    );
  return { ...draft, rowEdits, joinedRanges: [...draft.joinedRanges, row.sourceRange] };
}
