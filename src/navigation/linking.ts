import type { LinkingOptions } from "@react-navigation/native";
import { Linking } from "react-native";

import type { RootParamList } from "../types/navigation";

/** The path of each screen, in offhand:// links and in the browser's address bar. A link only opens a screen. */
export const linking: LinkingOptions<RootParamList> = {
  prefixes: ["offhand://"],
  // The default gives up after 150 ms, which loses the link of a widget or shortcut on a slow launch.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Overview: { path: "", alias: ["today", "capture/:capture"] },
          Lists: "lists",
          Projects: "projects",
          Events: "events",
          Notes: "notes",
        },
      },
      Week: "week",
      List: "list/:listId",
      Starred: "starred",
      Task: "task/:taskId",
      IncomingShare: { path: "incoming-share", alias: ["expo-sharing"] },
      Event: "event/:eventId",
      NewEvent: "new-event",
      Note: { path: "note/:noteId", parse: { isNew: (value) => value === "true" } },
      Questions: "questions",
      Question: "question/:questionId",
      Attachment: "attachment/:attachmentId",
      Search: "search",
      Share: "list/:listId/share",
      Join: "join/:invite?",
      Settings: "settings",
      RecentlyDeleted: "settings/recently-deleted",
      CalendarSettings: "settings/calendar",
      ImportReminders: "settings/import",
      Backup: "settings/backup",
      Privacy: "settings/privacy",
      NotFound: "*",
    },
  },
};
