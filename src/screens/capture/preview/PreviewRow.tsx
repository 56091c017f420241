import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { RowChips } from "./RowChips";
import { type RowEditorName, RowEditorSheet } from "./RowEditorSheet";
import { IconButton } from "../../../components/base/IconButton";
import { Text } from "../../../components/base/Text";
import { FieldError } from "../../../components/inputs/FieldError";
import { TextInput } from "../../../components/inputs/TextInput";
import { Card } from "../../../components/layout/Card";
import type { CaptureRow, CaptureRowFields } from "../../../domain/captureDraft/draft";
import { findTextError, titleSchema } from "../../../domain/text/textFields";
import { spacing } from "../../../theme";

type Props = {
  row: CaptureRow;
  onEdit: (fields: Partial<CaptureRowFields>) => void;
  onRemove: () => void;
  /** Omitted when there is no row to join. */
  onJoin?: () => void;
};

export function PreviewRow({ row, onEdit, onRemove, onJoin }: Props): ReactElement {
  const [editorName, setEditorName] = useState<RowEditorName | null>(null);

  return (
    <Card variant="padded" role="group" aria-label={row.title} style={styles.card}>
      <View style={styles.titleRow}>
        <TextInput
          multiline
          label="Title"
          variant="bodyMedium"
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={row.title}
          onChangeText={(title) => onEdit({ title })}
          style={styles.title}
        />
        {onJoin && (
          <IconButton
            variant="plain"
            icon="git-merge-outline"
            label="Join with the item above"
            onPress={onJoin}
            style={styles.join}
          />
        )}
        <IconButton variant="plain" icon="close" label="Remove" onPress={onRemove} />
      </View>
      <FieldError message={findTextError(titleSchema, row.title)} />
      {row.notes !== "" && (
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {row.type === "task" ? "In its notes" : "Saved as a note"}: {row.notes}
        </Text>
      )}
      <RowChips row={row} onOpenEditor={setEditorName} />
      {editorName && (
        <RowEditorSheet name={editorName} row={row} onEdit={onEdit} onClose={() => setEditorName(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: 6, paddingLeft: 14, paddingRight: 2 },
  titleRow: { flexDirection: "row", alignItems: "flex-start", marginBottom: -spacing.xs },
  title: { flex: 1, marginVertical: 11 },
  join: { marginRight: -spacing.xs },
});
