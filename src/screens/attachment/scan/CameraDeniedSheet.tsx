import type { ReactElement } from "react";

import { Button } from "../../../components/base/Button";
import { Text } from "../../../components/base/Text";
import { Sheet } from "../../../components/overlays/Sheet";
import { useOpenSystemSettings } from "../../../hooks/settings/useOpenSystemSettings";

export function CameraDeniedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const settingsAction = useOpenSystemSettings();

  function openSettings(): void {
    onClose();
    settingsAction?.onPress();
  }

  const buttons = (
    <>
      {settingsAction && <Button label={settingsAction.label} onPress={openSettings} />}
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Camera access is off" footer={buttons} onClose={onClose}>
      <Text color="textSecondary">
        To take photos and scan, allow the camera for Offhand in your device’s settings. You can still attach
        photos and files that you already have.
      </Text>
    </Sheet>
  );
}
