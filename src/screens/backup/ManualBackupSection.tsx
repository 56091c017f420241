import type { ReactElement } from "react";

import { RestoreSheet } from "./RestoreSheet";
import { Banner } from "../../components/base/Banner";
import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/Section";
import { PropertyRow } from "../../components/rows/PropertyRow";
import { ProgressCard } from "../../components/states/ProgressCard";
import { formatCount } from "../../domain/text/formatCount";
import { useBackupActions, useBackupActivity } from "../../hooks/backup/useBackup";
import { type RestoreOutcome, useRestore } from "../../hooks/backup/useRestore";

const ACTIVITY_LABELS = {
  exporting: "Making your backup…",
  checking: "Checking the backup…",
  restoring: "Restoring…",
};

function RestoreBanner({ outcome }: { outcome: RestoreOutcome }): ReactElement {
  if (outcome.status !== "restored") {
    const title = outcome.status === "rejected" ? "Nothing was changed" : "The restore stopped partway";
    return <Banner tone="danger" icon="alert-circle-outline" title={title} message={outcome.message} />;
  }
  const addedCount = outcome.summary.newCount + outcome.summary.deletedCount;
  const message =
    addedCount > 0 ? `${formatCount(addedCount, "item")} added.` : "Every item was here already.";
  return <Banner tone="success" icon="checkmark-circle-outline" title="Backup restored" message={message} />;
}

export function ManualBackupSection(): ReactElement {
  const { exportBackup } = useBackupActions();
  const { summary, outcome, pickBackup, confirmRestore, cancelRestore } = useRestore();
  const activity = useBackupActivity();
  return (
    <Section
      title="Export and restore"
      footnote="A backup isn’t encrypted, so keep it somewhere private. It never holds your share ID."
    >
      {outcome !== null && activity === null && <RestoreBanner outcome={outcome} />}
      {activity === null || activity.kind === "backingUp" ? (
        <Card>
          <PropertyRow
            opensScreen
            icon="share-outline"
            label="Export a backup"
            detail="One file, attachments and all"
            onPress={exportBackup}
          />
          <PropertyRow
            opensScreen
            icon="download-outline"
            label="Restore from a backup"
            detail="You see what’s in it first"
            onPress={() => void pickBackup()}
          />
        </Card>
      ) : (
        <ProgressCard label={ACTIVITY_LABELS[activity.kind]} percent={activity.percent} />
      )}
      {summary !== null && (
        <RestoreSheet summary={summary} onConfirm={() => void confirmRestore()} onClose={cancelRestore} />
      )}
    </Section>
  );
}
