import { type ReactElement, useState } from "react";

import { ClockControls } from "./ClockControls";
import { DictationControls, DictationNotice } from "./DictationControls";
import { NotificationBanner } from "./NotificationBanner";
import { Icon } from "../../src/components/base/Icon";
import { Text } from "../../src/components/base/Text";
import { Touchable } from "../../src/components/base/Touchable";
import { Sheet } from "../../src/components/overlays/Sheet";
import { createThemedStyles, radii } from "../../src/theme";
import { AttachmentControls } from "../attachments/AttachmentControls";
import { BackupControls } from "../backup/BackupControls";
import { CalendarControls } from "../calendar/CalendarControls";
import { SharingControls } from "../sharing/SharingControls";
import type { Simulator } from "../simulator";
import { SystemControls } from "../system/SystemControls";

const CONTROL_GROUPS = [
  DictationControls,
  ClockControls,
  SharingControls,
  AttachmentControls,
  SystemControls,
  CalendarControls,
  BackupControls,
];

type Props = { simulator: Simulator; showsToggle: boolean };

export function SimulatorOverlay({ simulator, showsToggle }: Props): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  return (
    <>
      {showsToggle && (
        <Touchable label="Open the simulator" onPress={() => setIsOpen(true)} style={styles.toggle}>
          <Icon name="flask-outline" size={12} color="textSecondary" />
        </Touchable>
      )}
      {showsToggle && <DictationNotice speech={simulator.adapters.speech} />}
      <NotificationBanner notifications={simulator.adapters.notifications} />
      {isOpen && (
        <Sheet title="Simulator" onClose={closePanel}>
          <Text color="textSecondary">
            Everything here is simulated, and none of it is in a release build.
          </Text>
          {CONTROL_GROUPS.map((ControlGroup, index) => (
            <ControlGroup key={index} simulator={simulator} closePanel={closePanel} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    position: "absolute",
    right: 0,
    bottom: 96,
    width: 17,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radii.checkbox,
    borderBottomLeftRadius: radii.checkbox,
    backgroundColor: colors.surfaceVariant,
  },
}));
