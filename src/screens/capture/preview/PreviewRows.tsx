import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PreviewRow } from "./PreviewRow";
import { Button } from "../../../components/base/Button";
import type { CaptureRow } from "../../../domain/captureDraft/draft";
import { editRow, joinRows, removeRow, restoreRemovedRows } from "../../../domain/captureDraft/rowEdits";
import { formatCount } from "../../../domain/text/formatCount";
import type { Capture } from "../../../hooks/capture/useCapture";
import { spacing } from "../../../theme";

/** A long paste is previewed a page at a time, so that typing stays quick. */
const PAGE_SIZE = 20;

export function PreviewRows({ capture }: { capture: Capture }): ReactElement | null {
  const { draft, preview, setDraft } = capture;
  const { rows, removedRowCount } = preview;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (draft.forcedType === "note" || rows.length + removedRowCount === 0) return null;

  function renderRow(row: CaptureRow, index: number): ReactElement {
    const rowAbove = rows[index - 1];
    // Joining across a removed row would hide this one inside it.
    const canJoin = rowAbove !== undefined && row.ordinal === 0 && removedRowCount === 0;
    return (
      <PreviewRow
        key={`${row.sourceRange.startIndex}/${row.ordinal}`}
        row={row}
        onEdit={(fields) => setDraft(editRow(draft, row, fields))}
        onRemove={() => setDraft(removeRow(draft, row))}
        onJoin={canJoin ? () => setDraft(joinRows(draft, rowAbove, row)) : undefined}
      />
    );
  }

  return (
    <View style={styles.rows}>
      {rows.slice(0, visibleCount).map(renderRow)}
      {rows.length > visibleCount && (
        <Button
          variant="link"
          label={`Show more (${rows.length - visibleCount} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {removedRowCount > 0 && (
        <Button
          variant="link"
          label={`Bring back ${formatCount(removedRowCount, "removed item")}`}
          onPress={() => setDraft(restoreRemovedRows(draft))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
