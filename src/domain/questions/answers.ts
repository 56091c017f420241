import type { NoteBlock } from "../../types/entities";
import { createBlocksFromText } from "../notes/plainText";
import { notesSchema, optionalTitleSchema } from "../text/textFields";

const NUMBER_MARKER = /^\d{1,3}[.)]\s+/;

export const questionSchema = optionalTitleSchema.min(1, "Write the question.");
/** An open question keeps what has been typed so far in its answer field. */
export const draftAnswerSchema = notesSchema.trim();
export const answerSchema = draftAnswerSchema.min(1, "Write the answer first.");

/** Returns the lines of `answer` that become tasks, without their bullet marks or numbers. */
export function getAnswerLines(answer: string): NoteBlock[] {
  return createBlocksFromText(answer)
    .map((block) => ({ ...block, text: block.text.replace(NUMBER_MARKER, "") }))
    .filter((block) => block.text !== "");
}
