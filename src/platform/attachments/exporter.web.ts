import type { AttachmentAdapters } from "../../types/adapters/attachments";

export const exporter: AttachmentAdapters["exporter"] = {
  method: "download",
  exportFile: async (uri, fileName) => {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
  },
};
