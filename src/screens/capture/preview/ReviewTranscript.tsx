import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HighlightedText } from "../../../components/base/HighlightedText";
import { IconButton } from "../../../components/base/IconButton";
import { rejectRange } from "../../../domain/captureDraft/rowEdits";
import type { Capture } from "../../../hooks/capture/useCapture";
import { useCaptureLauncher } from "../../../hooks/capture/useCaptureLauncher";
import { spacing } from "../../../theme";
import { listHighlights } from "../highlights";

export function ReviewTranscript({ capture }: { capture: Capture }): ReactElement {
  const { draft, preview, setDraft } = capture;
  const { openCapture } = useCaptureLauncher();
  return (
    <View style={styles.row}>
      <HighlightedText
        color="textSecondary"
        text={draft.text}
        highlights={listHighlights(draft.text, preview.rows)}
        onHighlightPress={(highlight) => setDraft(rejectRange(draft, highlight))}
        style={styles.transcript}
      />
      <IconButton
        variant="plain"
        icon="create-outline"
        label="Edit the text"
        onPress={() => openCapture()}
        style={styles.edit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  transcript: { flex: 1, fontSize: 15, lineHeight: 24 },
  edit: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
