import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { AttachmentAdapters } from "../../types/adapters/attachments";

const EXPORT_DIRECTORY_NAME = "exportedAttachment";

export const exporter: AttachmentAdapters["exporter"] = {
  method: "share",
  // The receiving app shows the file's own name, so it gets a copy. The copy stays until the next
  // export, because on Android that app may read it after the share sheet has closed.
  exportFile: async (uri, fileName, mimeType) => {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    directory.create();
    const copy = new File(directory, fileName);
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
  },
};
