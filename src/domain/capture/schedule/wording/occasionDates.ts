/** Decides when a date that describes an occasion is also the date of the item that records that occasion. */
import {
  findWordBefore,
  isSentenceBoundary,
  type SchedulePhrase,
  type Token,
  TOKEN_CLASS,
} from "../../tokens/token";
import { isContentWord } from "../../tokens/wordClasses";
import { ALERT_NOUNS } from "../../vocabulary/calendarWords";
import { defineWords } from "../../vocabulary/defineWords";
import { NOUN_MARKERS } from "../../vocabulary/functionWords";
import { OCCASIONS } from "../../vocabulary/occasions";
import { SCHEDULING_VERBS } from "../../vocabulary/verbs";

/** Like a scheduling verb, these come directly before an occasion that is being put in the calendar. */
const SCHEDULING_WORDS = defineWords("me calendar have got up");
const ENTRY_NOUNS = defineWords("event entry");
const SCHEDULED_NOUNS = defineWords("call event entry");
/** These ask the app for an alert: "I need a 5pm reminder". */
const REQUESTING_VERBS = defineWords("need want like make");
const REMINDER_WORDS = defineWords(
  "remind reminded reminder alert alerted alarm notify notified notification forget miss know",
);
const MAX_NOUN_PHRASE_LENGTH = 3;
const MAX_LOOKBACK_WORD_COUNT = 6;
const TOPIC_PREPOSITIONS = defineWords("about of for");

/** Returns the last word of the noun phrase that starts at `first`. */
export function findHeadNoun(first: Token): Token {
  let head = first;
  for (let count = 1; count < MAX_NOUN_PHRASE_LENGTH && isContentWord(head.next); count += 1)
    head = head.next;
  return head;
}

/** True when `token` is in the topic of a reminder, and not in a task: "alert me about …", but not "remind me to …". */
function isInReminderTopic(token: Token): boolean {
  const opening = findWordBefore(
    token,
    MAX_LOOKBACK_WORD_COUNT,
    ({ word }) => word === "to" || REMINDER_WORDS.has(word),
  );
  return opening !== null && opening.word !== "to";
}

/** True for "the second interview", whose ordinal counts the occasion. */
function isCountingOrdinal({ next, parts }: SchedulePhrase): boolean {
  return next.previous.key === TOKEN_CLASS.ordinal && parts.every(({ reading }) => reading.isAmbiguous);
}

/** True for the "of" of "make a note of". */
function endsNoteRequest({ word, previous: noun }: Token): boolean {
  return (
    word === "of" &&
    noun.word === "note" &&
    [noun.previous, noun.previous.previous].some((token) => token.word === "make")
  );
}

/** True when the wording asks for an entry, whatever its noun: "an event for Friday bowling", "remind me of the 3pm bus". */
function isRequestedEntry({ first, parts }: SchedulePhrase): boolean {
  if (first.word === "for") return ENTRY_NOUNS.has(first.previous.word);
  const link = first.previous.previous;
  return (
    (link.word === "about" || link.word === "of") &&
    parts.some(({ reading }) => reading.clock?.isExact && !reading.isAmbiguous) &&
    isInReminderTopic(link)
  );
}

/** True for "schedule a 4pm meeting" and "remind me about my Monday class", whose attribute dates the item. */
export function datesOwnOccasion(phrase: SchedulePhrase): boolean {
  if (isCountingOrdinal(phrase)) return false;
  if (isRequestedEntry(phrase)) return true;
  const { first, next } = phrase;
  // "Add laundry to tomorrow's list".
  if (next.phrase?.kind === "list" && next.phrase.listId === null) return true;
  const head = findHeadNoun(next);
  if (ALERT_NOUNS.has(head.word) && REQUESTING_VERBS.has(first.previous.previous.word)) return true;
  if (!OCCASIONS.has(head.word) && !SCHEDULED_NOUNS.has(head.word) && !ALERT_NOUNS.has(head.word))
    return false;
  const link = NOUN_MARKERS.has(first.previous.word) ? first.previous.previous : first.previous;
  const before = TOPIC_PREPOSITIONS.has(link.word) ? link.previous : link;
  const followsLeadIn =
    before.phrase !== null && (before.phrase.kind !== "schedule" || link.word === "about");
  return (
    isSentenceBoundary(before) ||
    followsLeadIn ||
    endsNoteRequest(link) ||
    SCHEDULING_VERBS.has(before.word) ||
    SCHEDULING_WORDS.has(before.word) ||
    REMINDER_WORDS.has(before.word)
  );
}

/** True for the word before the date in "as of Friday", "an event dated May 3" and "remind me of the match of Friday". */
export function isDateOfEntry(link: Token): boolean {
  if (link.word !== "of" && link.word !== "dated") return false;
  const noun = link.previous.word;
  return (
    noun === "as" ||
    noun === "event" ||
    ALERT_NOUNS.has(noun) ||
    (OCCASIONS.has(noun) && isInReminderTopic(link))
  );
}
