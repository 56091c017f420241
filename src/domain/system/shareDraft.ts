import type { SourceFile } from "../../types/adapters/attachments";
import type { SharedContent } from "../../types/adapters/system";
import type { Task } from "../../types/entities";
import { splitFileName } from "../attachments/fileNames";
import { findSizeError } from "../attachments/fileSizes";
import { getContentType, resolveMimeType } from "../attachments/fileTypes";
import { MAX_TITLE_LENGTH } from "../limits";
import { INBOX_ID } from "../newEntities";
import { EMPTY_TASK_SCHEDULE, type TaskSchedule } from "../tasks/taskSchedule";
import { splitTitleOverflow } from "../text/textFields";

/** A task that is not saved yet, with the files to attach to it. */
export type ShareDraft = TaskSchedule &
  Pick<Task, "title" | "notes" | "priority" | "listId" | "isFavorite"> & { files: SourceFile[] };

export const EMPTY_SHARE_DRAFT: ShareDraft = {
  ...EMPTY_TASK_SCHEDULE,
  title: "",
  notes: "",
  priority: "none",
  listId: INBOX_ID,
  isFavorite: false,
  files: [],
};

type TaskTexts = Pick<Task, "title" | "notes">;

/** A shorter one is likely a greeting or an abbreviation, such as "Dr." */
const MIN_SENTENCE_LENGTH = 20;

const WEB_URL = /^https?:\/\/(?:www\.)?([^\s/?#]+)([^\s?#]*)\S*$/i;
/** A path segment such as "best-banana-bread", or "best-banana-bread-2417.html". */
const WORD_SLUG = /^([a-z]+(?:[-_][a-z]+)+)(?:[-_]\d+)?(?:\.html?)?$/i;

export function hasSharedContent({ texts, files }: SharedContent): boolean {
  return texts.length + files.length > 0;
}

export function isImage({ name, mimeType }: SourceFile): boolean {
  return getContentType(resolveMimeType(name, mimeType)) === "image";
}

/** Returns why `file` cannot be attached, or null. A size of 0 can mean that the source does not know it. */
export function findFileError({ name, sizeBytes }: SourceFile): string | null {
  return sizeBytes ? findSizeError(name, sizeBytes) : null;
}

/** Names a page from its URL alone, since nothing is fetched: by the words in its path, or else by its site. */
function createTitleFromUrl(url: string): string {
  const [, host = "", path = ""] = WEB_URL.exec(url) ?? [];
  const lastSegment = path.split("/").filter(Boolean).at(-1) ?? "";
  const words = WORD_SLUG.exec(lastSegment)?.[1]?.replace(/[-_]/g, " ");
  return words === undefined ? host : words.charAt(0).toUpperCase() + words.slice(1);
}

function createTitleFromFiles(files: SourceFile[]): string {
  const arePhotos = files.every(isImage);
  if (files.length > 1) return `${files.length} ${arePhotos ? "photos" : "files"}`;
  return splitFileName(files[0]?.name ?? "").baseName;
}

/** A paragraph that is too long for a title gives its first sentence. */
function splitParagraph(paragraph: string): TaskTexts {
  const sentenceLength = paragraph.search(/[.!?] /) + 1;
  const isTitleLength = sentenceLength >= MIN_SENTENCE_LENGTH && sentenceLength <= MAX_TITLE_LENGTH;
  if (paragraph.length <= MAX_TITLE_LENGTH || !isTitleLength) return splitTitleOverflow(paragraph);
  return { title: paragraph.slice(0, sentenceLength), notes: paragraph.slice(sentenceLength + 1) };
}

/** The first line that is not just a URL becomes the title. A URL that ends it goes to the notes with the rest. */
function splitText(text: string): TaskTexts {
  const lines = text.split("\n");
  const titleIndex = lines.findIndex((line) => line.trim() !== "" && !WEB_URL.test(line.trim()));
  const words = lines[titleIndex]?.trim().split(/\s+/);
  if (words === undefined) {
    return { title: splitTitleOverflow(createTitleFromUrl(lines[0]?.trim() ?? "")).title, notes: text };
  }
  const trailingUrl = WEB_URL.test(words.at(-1) ?? "") ? words.pop() : undefined;
  const { title, notes: overflow } = splitParagraph(words.join(" "));
  const remainder = [overflow, trailingUrl].filter(Boolean).join(" ");
  lines.splice(titleIndex, 1, ...(remainder === "" ? [] : [remainder]));
  return { title, notes: lines.join("\n").trim() };
}

function addText(draft: TaskTexts, text: string): TaskTexts {
  if (draft.title === "" && draft.notes === "") return splitText(text);
  return { title: draft.title, notes: [draft.notes, text].filter(Boolean).join("\n\n") };
}

/** Adds `content` to `draft` and keeps what the user has entered, so that a second share loses nothing. */
export function addSharedContent(draft: ShareDraft, content: SharedContent): ShareDraft {
  const texts = content.texts.map((text) => text.replace(/\r\n?/g, "\n").trim());
  // Some apps share a page twice: as a URL, and as a text that ends with it.
  const distinctTexts = [...new Set(texts)].filter(
    (text) => !texts.some((other) => other !== text && other.endsWith(text)),
  );
  const { title, notes } = addText(draft, distinctTexts.join("\n"));
  const newFiles = content.files.filter((file) => !draft.files.some(({ uri }) => uri === file.uri));
  const files = [...draft.files, ...newFiles];
  return { ...draft, title: title || splitTitleOverflow(createTitleFromFiles(files)).title, notes, files };
}
