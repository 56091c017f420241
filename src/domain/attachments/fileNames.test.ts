import fc from "fast-check";

import { addExtension, createRelativePath, isValidRelativePath, normalizeFileName } from "./fileNames";

test.each([
  ["Lease.pdf", "Lease.pdf"],
  ["  Flat \n viewing.jpg ", "Flat viewing.jpg"],
  ["../../offhand.db", "offhand.db"],
  ["C:\\Users\\sam\\notes.txt", "C: Users sam notes.txt"],
  ["invoice\u202Efdp.exe", "invoice fdp.exe"],
  ["Cafe\u0301.txt", "Café.txt"],
  [".pdf", "Attachment.pdf"],
  ["", "Attachment"],
])("the name %j becomes %j", (name, expected) => {
  expect(normalizeFileName(name)).toBe(expected);
});

test("a long name fits a file system's limit and keeps its extension", () => {
  const fileName = normalizeFileName(`${"📄".repeat(300)}.pdf`);

  expect(fileName).toBe(`${"📄".repeat(50)}.pdf`);
});

test("an extension that the user typed is not added twice", () => {
  expect(addExtension("Lease.PDF ", ".pdf")).toBe("Lease.PDF");
});

test("every name gives a valid relative path", () => {
  const attachmentId = "0b0e2c1e-5c1f-4b7e-9d55-0d1c0f6f8a11";
  fc.assert(
    fc.property(fc.string(), (name) => isValidRelativePath(createRelativePath(attachmentId, name))),
    { seed: 1 },
  );
});

test.each(["../a.pdf", "a/b.pdf", "/a.pdf", "..", "", "a\\b"])("%j is not a valid relative path", (path) => {
  expect(isValidRelativePath(path)).toBe(false);
});
