import { describeAttachment } from "./describeAttachment";
import type { AttachmentSummary } from "../../types/attachments";

const FILE = {
  kind: "file",
  fileName: "Plan.dwg",
  sizeBytes: 1_300_000,
  pageCount: null,
  isSearchable: false,
};

test.each([
  [{}, "DWG · 1.3 MB"],
  [{ fileName: "README", sizeBytes: 12, isSearchable: true }, "File · 1 KB · searchable"],
  [{ kind: "scan", pageCount: 4, isSearchable: true }, "4 pages · searchable"],
  [{ kind: "scan", pageCount: 1 }, "1 page · not searchable"],
])("%j reads %j", (fields, expected) => {
  expect(describeAttachment({ ...FILE, ...fields } as AttachmentSummary)).toBe(expected);
});
