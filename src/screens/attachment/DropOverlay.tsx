import type { ReactElement } from "react";
import { Modal, View } from "react-native";

import { Text } from "../../components/base/Text";
import { Illustration } from "../../components/states/Illustration";
import { formatFileSize } from "../../domain/attachments/fileSizes";
import { MAX_ATTACHMENT_BYTES } from "../../domain/limits";
import { createThemedStyles, radii, spacing } from "../../theme";
import type { AttachmentOwner } from "../../types/attachments";

/** Covers the window while files are dragged over it. */
export function DropOverlay({ ownerType }: Pick<AttachmentOwner, "ownerType">): ReactElement {
  const styles = useStyles();
  const title = `Drop to attach to this ${ownerType}`;
  return (
    <Modal transparent aria-label={title}>
      <View style={styles.backdrop} />
      <View style={styles.target}>
        <Illustration name="note" />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary">Up to {formatFileSize(MAX_ATTACHMENT_BYTES)} a file</Text>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.background },
  target: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    margin: spacing.md,
    padding: spacing.screen,
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  title: { textAlign: "center" },
}));
