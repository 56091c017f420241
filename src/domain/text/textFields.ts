import { z } from "zod";

import { MAX_LIST_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_PERSON_LENGTH, MAX_TITLE_LENGTH } from "../limits";
import { toSingleLine } from "./toSingleLine";
import { UserFacingError } from "../UserFacingError";

export type TextSchema = z.ZodType<string, string>;

function describeLimit(maxLength: number): string {
  return `Keep it to ${maxLength.toLocaleString("en-US")} characters or fewer.`;
}

function createLineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(toSingleLine).max(maxLength, describeLimit(maxLength));
}

export const titleSchema = createLineSchema(MAX_TITLE_LENGTH).min(1, "Add a title.");
export const optionalTitleSchema = createLineSchema(MAX_TITLE_LENGTH);
export const listNameSchema = createLineSchema(MAX_LIST_NAME_LENGTH).min(1, "Add a name.");
export const personSchema = createLineSchema(MAX_PERSON_LENGTH);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH, describeLimit(MAX_NOTES_LENGTH));

/** Returns the message to show beside the field, or null when `text` is valid. */
export function findTextError(schema: TextSchema, text: string): string | null {
  return schema.safeParse(text).error?.issues[0]?.message ?? null;
}

/** Returns `text` as it is stored. Throws a UserFacingError when it is invalid. */
export function parseText(schema: TextSchema, text: string): string {
  const message = findTextError(schema, text);
  if (message !== null) throw new UserFacingError(message);
  return schema.parse(text);
}

/** Cuts `text` at a word so that the title fits its limit, and returns the remainder as notes. */
export function splitTitleOverflow(text: string): { title: string; notes: string } {
  if (text.length <= MAX_TITLE_LENGTH) return { title: text, notes: "" };
  const spaceIndex = text.lastIndexOf(" ", MAX_TITLE_LENGTH);
  const isInsideSurrogatePair = (text.codePointAt(MAX_TITLE_LENGTH - 1) ?? 0) > 0xffff;
  const cutIndex = spaceIndex > 0 ? spaceIndex : MAX_TITLE_LENGTH - Number(isInsideSurrogatePair);
  return { title: text.slice(0, cutIndex).trimEnd(), notes: text.slice(cutIndex).trimStart() };
}
