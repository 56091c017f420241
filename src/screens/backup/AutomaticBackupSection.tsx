import type { ReactElement } from "react";

import { formatBackupTime } from "./formatBackupTime";
import { Banner } from "../../components/base/Banner";
import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/Section";
import { InfoRow } from "../../components/rows/InfoRow";
import { PropertyRow, SwitchRow } from "../../components/rows/PropertyRow";
import { ProgressCard } from "../../components/states/ProgressCard";
import { useDateFormatter } from "../../components/useDateFormatter";
import {
  type AutomaticBackupSettings,
  useBackupActions,
  useBackupActivity,
  useBackupDestinationKind,
} from "../../hooks/backup/useBackup";

const TITLE = "Automatic";

export function AutomaticBackupSection({ settings }: { settings: AutomaticBackupSettings }): ReactElement {
  const { isEnabled, locationName, failureMessage, savedBackups } = settings;
  const { enableAutomatic, disableAutomatic, backUpNow } = useBackupActions();
  const destinationKind = useBackupDestinationKind();
  const activity = useBackupActivity();
  const formatter = useDateFormatter();
  const [latestBackup] = savedBackups;

  if (destinationKind === null) {
    return (
      <Section title={TITLE}>
        <Card>
          <InfoRow
            icon="cloud-offline-outline"
            label="Not in this browser"
            detail="Chrome and Edge can back up to a folder every day. Here, export a backup now and then."
          />
        </Card>
      </Section>
    );
  }

  const usesDirectory = destinationKind === "directory";
  return (
    <Section
      title={TITLE}
      footnote={`Offhand backs up on each day that you open it, and keeps the last seven.${
        usesDirectory ? " Choose a folder that your cloud storage syncs." : " Find them in the Files app."
      }`}
    >
      {failureMessage !== null && activity === null && (
        <Banner
          icon="cloud-offline-outline"
          title="The last backup didn’t work"
          message={failureMessage}
          action={{ label: "Try again", onPress: backUpNow }}
        />
      )}
      <Card>
        <SwitchRow
          icon="cloud-upload-outline"
          label="Back up every day"
          detail={usesDirectory ? "To a folder that you choose" : "To your iCloud Drive"}
          isOn={isEnabled}
          onChange={(isOn) => (isOn ? enableAutomatic() : disableAutomatic())}
        />
        {isEnabled && usesDirectory && (
          <PropertyRow
            icon="folder-outline"
            label="Folder"
            value={locationName ?? "Choose"}
            onPress={enableAutomatic}
          />
        )}
        {isEnabled && (
          <PropertyRow
            icon="time-outline"
            label="Last backup"
            detail={latestBackup ? formatBackupTime(latestBackup.createdAt, formatter) : "None yet"}
            value="Back up now"
            onPress={() => activity === null && backUpNow()}
          />
        )}
      </Card>
      {activity?.kind === "backingUp" && <ProgressCard label="Backing up…" percent={activity.percent} />}
    </Section>
  );
}
