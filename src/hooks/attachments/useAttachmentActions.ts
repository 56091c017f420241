import { renameAttachment } from "../../services/attachments/attachmentCommands";
import { exportAttachment } from "../../services/attachments/storedFiles";
import { deleteEntity } from "../../services/commands/entityCommands";
import type { AttachmentAdapters } from "../../types/adapters/attachments";
import type { AttachmentSummary } from "../../types/attachments";
import { useFeedback } from "../useFeedback";
import { useRunCommand } from "../useRunCommand";
import { useRuntime } from "../useRuntime";

type AttachmentActions = {
  exportMethod: AttachmentAdapters["exporter"]["method"];
  exportFile: () => void;
  rename: (baseName: string) => Promise<boolean>;
  remove: () => Promise<boolean>;
};

export function useAttachmentActions(attachment: AttachmentSummary): AttachmentActions {
  const { attachments } = useRuntime().adapters;
  const runCommand = useRunCommand();
  const { showError } = useFeedback();
  const { id, fileName } = attachment;
  return {
    exportMethod: attachments.exporter.method,
    exportFile: () =>
      void exportAttachment(attachments, attachment).catch((error) =>
        showError(error, `“${fileName}” couldn’t be shared. Check your free storage and try again.`),
      ),
    rename: (baseName) => runCommand(renameAttachment(id, baseName)),
    remove: () => runCommand(deleteEntity("attachment", id), `Removed “${fileName}”`),
  };
}
