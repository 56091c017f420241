import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AttachmentMenuButton } from "./AttachmentMenuButton";
import { Thumbnail, THUMBNAIL_PIXEL_WIDTH } from "./Thumbnail";
import type { IconName } from "../../components/base/Icon";
import { ItemRow } from "../../components/rows/ItemRow";
import type { RowDetail } from "../../components/rows/RowDetails";
import { describeAttachment } from "../../domain/attachments/describeAttachment";
import { type ContentType, getContentType } from "../../domain/attachments/fileTypes";
import { usePreview } from "../../hooks/attachments/usePreview";
import type { AttachmentSummary } from "../../types/attachments";

const ICONS: Record<ContentType, IconName> = {
  image: "image-outline",
  pdf: "document-text-outline",
  text: "reader-outline",
  other: "document-outline",
};

const MISSING_DETAIL: RowDetail = { text: "File missing", icon: "alert-circle-outline", color: "danger" };

export function AttachmentRow({ attachment }: { attachment: AttachmentSummary }): ReactElement {
  const navigation = useNavigation();
  const preview = usePreview(attachment, THUMBNAIL_PIXEL_WIDTH);
  return (
    <ItemRow
      title={attachment.fileName}
      details={[preview.status === "missing" ? MISSING_DETAIL : { text: describeAttachment(attachment) }]}
      leading={
        <Thumbnail
          icon={ICONS[getContentType(attachment.mimeType)]}
          uri={preview.status === "ready" ? preview.uri : undefined}
          onError={preview.reportFailure}
        />
      }
      trailingControl={<AttachmentMenuButton variant="plain" attachment={attachment} />}
      onPress={() => navigation.navigate("Attachment", { attachmentId: attachment.id })}
    />
  );
}
