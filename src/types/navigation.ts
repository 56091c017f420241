import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { CalendarDate } from "./entities";

export type TabParamList = {
  /** `capture` comes from a link, and opens the capture sheet once. */
  Overview: { capture?: "type" | "dictate" } | undefined;
  Lists: undefined;
  Projects: undefined;
  Events: undefined;
  Notes: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Week: { date?: CalendarDate } | undefined;
  List: { listId: string };
  Starred: undefined;
  Task: { taskId: string };
  /** Shows what another app shared, before it is saved as a task. */
  IncomingShare: undefined;
  Event: { eventId: string };
  NewEvent: { listId?: string; date?: CalendarDate } | undefined;
  Note: { noteId: string; isNew?: boolean };
  Questions: undefined;
  Question: { questionId: string };
  Attachment: { attachmentId: string };
  Search: undefined;
  Share: { listId: string };
  Join: { invite?: string } | undefined;
  Settings: undefined;
  RecentlyDeleted: undefined;
  CalendarSettings: undefined;
  ImportReminders: undefined;
  Backup: undefined;
  Privacy: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;
