import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { CaptureHelpSheet } from "./CaptureHelpSheet";
import { Button } from "../../components/base/Button";
import { Icon } from "../../components/base/Icon";
import { IconButton } from "../../components/base/IconButton";
import { Touchable } from "../../components/base/Touchable";
import { FieldError } from "../../components/inputs/FieldError";
import type { CaptureRow } from "../../domain/captureDraft/draft";
import { findTextError, titleSchema } from "../../domain/text/textFields";
import type { Capture } from "../../hooks/capture/useCapture";
import { useCaptureLauncher } from "../../hooks/capture/useCaptureLauncher";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";

function getSaveLabel(rows: CaptureRow[]): string {
  if (rows.length > 1) return `Save ${rows.length} items`;
  return rows[0] ? `Save ${rows[0].type}` : "Save";
}

export function CaptureFooter({ capture }: { capture: Capture }): ReactElement {
  const styles = useStyles();
  const { startDictation } = useCaptureLauncher();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { rows, error } = capture.preview;
  const canSave = rows.length > 0 && rows.every(({ title }) => findTextError(titleSchema, title) === null);

  return (
    <>
      <FieldError message={error ?? capture.saveError} />
      <View style={styles.buttons}>
        <Touchable label="Dictate" onPress={() => startDictation("tap")} style={styles.microphone}>
          <Icon name="mic" size={24} color="addButtonForeground" />
        </Touchable>
        <Button
          label={getSaveLabel(rows)}
          disabled={!canSave}
          onPress={() => void capture.save()}
          style={styles.save}
        />
        <IconButton label="What can I say?" icon="help" onPress={() => setIsHelpOpen(true)} />
      </View>
      {isHelpOpen && <CaptureHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { flexDirection: "row", alignItems: "center", gap: spacing.sm + 2 },
  microphone: {
    width: sizes.row,
    height: sizes.row,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.addButtonBackground,
  },
  save: { flex: 1, paddingHorizontal: spacing.xs },
}));
