import type { AgendaDay } from "./agenda";
import type { WallClockTime } from "../../types/entities";
import type { DateFormatter } from "../dateFormatter";
import { formatCount } from "../text/formatCount";
import { joinWords } from "../text/joinWords";

const MAX_SPOKEN_TITLE_COUNT = 5;

function listPhrases(phrases: string[], isCountCapped = false): string {
  const remainingCount = phrases.length - MAX_SPOKEN_TITLE_COUNT;
  if (remainingCount <= 0) return joinWords(phrases);
  const remainder = isCountCapped ? "many more" : `${remainingCount} more`;
  return joinWords([...phrases.slice(0, MAX_SPOKEN_TITLE_COUNT), remainder]);
}

/** Returns the assistant's answer to "What's on today?" on `day`. */
export function createSpokenSummary(day: AgendaDay, formatter: DateFormatter): string {
  const { date, openTasks, events, isCountCapped } = day;
  if (openTasks.length === 0 && events.length === 0) return "Nothing is due today.";

  const addTime = (title: string, time: WallClockTime | null): string =>
    time === null ? title : `${title} at ${formatter.formatTime(time)}`;
  const taskPhrases = openTasks.map((task) =>
    addTime(task.title, task.dueDate === date ? task.dueTime : null),
  );
  const eventPhrases = events.map(({ title, schedule }) =>
    addTime(title, schedule.startDate === date ? schedule.startTime : null),
  );
  const taskCount = `${isCountCapped ? "more than " : ""}${formatCount(openTasks.length, "task")}`;
  return [
    openTasks.length > 0
      ? `You have ${taskCount} today: ${listPhrases(taskPhrases, isCountCapped)}.`
      : "No tasks are due today.",
    ...(events.length > 0
      ? [`You have ${formatCount(events.length, "event")}: ${listPhrases(eventPhrases)}.`]
      : []),
  ].join(" ");
}
