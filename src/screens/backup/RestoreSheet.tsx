import type { ReactElement } from "react";

import { formatBackupTime } from "./formatBackupTime";
import { Banner } from "../../components/base/Banner";
import { Button } from "../../components/base/Button";
import { Text } from "../../components/base/Text";
import { Card } from "../../components/layout/Card";
import { Sheet } from "../../components/overlays/Sheet";
import { InfoRow } from "../../components/rows/InfoRow";
import { useDateFormatter } from "../../components/useDateFormatter";
import { formatCount } from "../../domain/text/formatCount";
import type { BackupSummary, EntityCounts } from "../../types/backup";
import type { EntityType } from "../../types/entities";

const NO_BREAK_SPACE = "\u00a0";
const LISTED_TYPES: EntityType[] = ["list", "task", "event", "note", "question", "attachment"];

function describeContents(entityCounts: EntityCounts): string {
  const presentTypes = LISTED_TYPES.filter((entityType) => entityCounts[entityType] > 0);
  return (
    presentTypes
      .map((entityType) => formatCount(entityCounts[entityType], entityType).replace(" ", NO_BREAK_SPACE))
      .join(", ") || "No items"
  );
}

type Props = { summary: BackupSummary; onConfirm: () => void; onClose: () => void };

export function RestoreSheet({ summary, onConfirm, onClose }: Props): ReactElement {
  const { createdAt, entityCounts, newCount, deletedCount, existingCount, missingFileCount } = summary;
  const buttons = (
    <>
      <Button label="Restore" onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Restore this backup?" footer={buttons} onClose={onClose}>
      <Card>
        <InfoRow
          icon="archive-outline"
          label={formatBackupTime(createdAt, useDateFormatter())}
          detail={describeContents(entityCounts)}
        />
      </Card>
      <Card>
        <InfoRow icon="add-circle-outline" label="New to this device" value={newCount.toLocaleString()} />
        {deletedCount > 0 && (
          <InfoRow
            icon="arrow-undo-outline"
            label="Deleted, and coming back"
            value={deletedCount.toLocaleString()}
          />
        )}
        {existingCount > 0 && (
          <InfoRow
            icon="checkmark-circle-outline"
            label="Already here"
            value={existingCount.toLocaleString()}
          />
        )}
      </Card>
      {missingFileCount > 0 && (
        <Banner
          icon="attach"
          title={`${formatCount(missingFileCount, "attachment")} without a file`}
          message="The device that made this backup no longer had them."
        />
      )}
      <Text variant="detail" color="textSecondary">
        Nothing is removed, and any edit that is newer than the backup stays.
      </Text>
    </Sheet>
  );
}
