import { CALENDAR_SCHEMA } from "./calendar";
import { CONTENT_SCHEMA } from "./content";
import { CORE_SCHEMA } from "./core";
import { REMINDER_SCHEMA } from "./reminders";
import { SEARCH_SCHEMA } from "./search";
import { SHARING_SCHEMA } from "./sharing";
import { TASK_SCHEMA } from "./tasks";

export const INITIAL_SCHEMA = [
  CORE_SCHEMA,
  TASK_SCHEMA,
  REMINDER_SCHEMA,
  CONTENT_SCHEMA,
  SEARCH_SCHEMA,
  SHARING_SCHEMA,
  CALENDAR_SCHEMA,
].join("\n");
