import { type ReactElement, useState } from "react";

import { EXPORT_LABELS } from "./exportLabels";
import { RenameSheet } from "./RenameSheet";
import { IconButton } from "../../components/base/IconButton";
import { ActionSheet, type MenuAction } from "../../components/overlays/ActionSheet";
import { useAttachmentActions } from "../../hooks/attachments/useAttachmentActions";
import type { AttachmentSummary } from "../../types/attachments";
import { createDeleteAction } from "../common/createDeleteAction";

type Props = { attachment: AttachmentSummary; variant?: "outlined" | "plain"; onRemoved?: () => void };

export function AttachmentMenuButton({ attachment, variant, onRemoved }: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<"menu" | "rename" | null>(null);
  const { exportMethod, exportFile, rename, remove } = useAttachmentActions(attachment);
  const { fileName } = attachment;
  const closeSheet = (): void => setOpenSheet(null);
  const actions: MenuAction[] = [
    { ...EXPORT_LABELS[exportMethod], onPress: exportFile },
    { label: "Rename", icon: "pencil-outline", onPress: () => setOpenSheet("rename") },
    createDeleteAction(() => void remove().then((isRemoved) => isRemoved && onRemoved?.()), "Remove"),
  ];
  return (
    <>
      <IconButton
        label={`Options for ${fileName}`}
        icon="ellipsis-horizontal"
        variant={variant}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && <ActionSheet title={fileName} actions={actions} onClose={closeSheet} />}
      {openSheet === "rename" && <RenameSheet fileName={fileName} onRename={rename} onClose={closeSheet} />}
    </>
  );
}
