import { selectEntity } from "../../../database/entities";
import { selectAttachment, selectOwnerAttachments } from "../../../database/queries/content/attachments";
import type { AttachmentSummary } from "../../../types/attachments";
import { api, defineSqlQuery } from "../../api";

export const { useGetOwnerAttachmentsQuery, useGetAttachmentQuery, useGetAttachmentTextQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getOwnerAttachments: build.query<AttachmentSummary[], string>(
        defineSqlQuery(["attachment"], selectOwnerAttachments),
      ),
      getAttachment: build.query<AttachmentSummary | null, string>(
        defineSqlQuery(["attachment"], selectAttachment),
      ),
      // An attachment's text never changes, so this query depends on no topic.
      getAttachmentText: build.query<string, string>(
        defineSqlQuery([], async (reader, attachmentId) => {
          const attachment = await selectEntity(reader, "attachment", attachmentId);
          return attachment?.ocrText ?? "";
        }),
      ),
    }),
  });
