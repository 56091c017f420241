import { findTextError, parseText, splitTitleOverflow, titleSchema } from "./textFields";

test("a pasted title becomes one trimmed line", () => {
  expect(parseText(titleSchema, " Call\u00a0the\r\nbank ")).toBe("Call the bank");
});

test("a blank title is refused", () => {
  expect(findTextError(titleSchema, " \n")).toBe("Add a title.");
});

test("the error for an overlong title names the limit", () => {
  expect(findTextError(titleSchema, "a".repeat(201))).toBe("Keep it to 200 characters or fewer.");
});

test("overflow is cut at a word", () => {
  expect(splitTitleOverflow(`${"a".repeat(198)} milk now`)).toEqual({
    title: "a".repeat(198),
    notes: "milk now",
  });
});

test("overflow is not cut inside an emoji", () => {
  expect(splitTitleOverflow(`${"a".repeat(199)}🥛b`)).toEqual({ title: "a".repeat(199), notes: "🥛b" });
});
