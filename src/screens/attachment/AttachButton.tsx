import { type ReactElement, useState } from "react";

import { CameraDeniedSheet } from "./scan/CameraDeniedSheet";
import { ScanSheet } from "./scan/ScanSheet";
import { IconButton } from "../../components/base/IconButton";
import { ActionSheet, type MenuAction } from "../../components/overlays/ActionSheet";
import { useAttachFiles } from "../../hooks/attachments/useAttachFiles";
import { usePickers } from "../../hooks/attachments/usePickers";
import { useScanDraft } from "../../hooks/attachments/useScanDraft";
import type { Picker } from "../../types/adapters/attachments";
import type { AttachmentOwner } from "../../types/attachments";

type Props = AttachmentOwner & { variant?: "outlined" | "plain" };

/** Opens the menu of sources. It holds a scan's pages until they are saved, so keep it mounted. */
export function AttachButton({ variant, ...owner }: Props): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { pickers, runPicker, isCameraDenied, dismissCameraDenial } = usePickers();
  const attachFiles = useAttachFiles(owner);
  const scan = useScanDraft(owner, runPicker);
  const { takePhoto, pickPhotos, pickFiles, scanPages } = pickers;

  function attachFrom(picker: Picker): void {
    void runPicker(picker, "Nothing was attached.").then(attachFiles);
  }

  const actions: MenuAction[] = [
    { label: "Choose photos", icon: "images-outline", onPress: () => attachFrom(pickPhotos) },
    { label: "Choose files", icon: "folder-open-outline", onPress: () => attachFrom(pickFiles) },
    {
      label: scanPages ? "Scan a document" : "Scan from photos",
      icon: "scan-outline",
      onPress: () => void scan.addPages(scanPages ?? pickPhotos),
    },
  ];
  if (takePhoto) {
    actions.unshift({ label: "Take a photo", icon: "camera-outline", onPress: () => attachFrom(takePhoto) });
  }

  return (
    <>
      <IconButton
        label="Attach"
        icon="attach"
        color="text"
        variant={variant}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <ActionSheet title="Attach" actions={actions} onClose={() => setIsMenuOpen(false)} />}
      {isCameraDenied && <CameraDeniedSheet onClose={dismissCameraDenial} />}
      {scan.isVisible && !isCameraDenied && <ScanSheet draft={scan} pickers={pickers} />}
    </>
  );
}
