import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AttachmentRow } from "./AttachmentRow";
import { DropOverlay } from "./DropOverlay";
import { PendingRow } from "./PendingRow";
import { Banner } from "../../components/base/Banner";
import { Card } from "../../components/layout/Card";
import { useFileDrop } from "../../hooks/attachments/useAttachFiles";
import { useGetOwnerAttachmentsQuery, usePendingAttachments } from "../../hooks/attachments/useAttachments";
import type { AttachmentOwner } from "../../types/attachments";

/** The attachments of a task or note. It takes no space while there are none. */
export function AttachmentSection(owner: AttachmentOwner): ReactElement {
  const { currentData: attachments = [], isError, refetch } = useGetOwnerAttachmentsQuery(owner.ownerId);
  const pending = usePendingAttachments(owner.ownerId);
  const isDragging = useFileDrop(owner, useIsFocused());
  return (
    <>
      {isError && (
        <Banner
          icon="alert-circle-outline"
          title="The attachments didn’t load"
          action={{ label: "Try again", onPress: () => void refetch() }}
        />
      )}
      {attachments.length + pending.entries.length > 0 && (
        <Card>
          {attachments.map((attachment) => (
            <AttachmentRow key={attachment.id} attachment={attachment} />
          ))}
          {pending.entries.map((entry) => (
            <PendingRow key={`pending/${entry.id}`} entry={entry} onCancel={() => pending.cancel(entry.id)} />
          ))}
        </Card>
      )}
      {isDragging && <DropOverlay ownerType={owner.ownerType} />}
    </>
  );
}
