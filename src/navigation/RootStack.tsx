import type { ReactElement } from "react";

import { TabNavigator } from "./TabNavigator";
import { AttachmentScreen } from "../screens/attachment/AttachmentScreen";
import { BackupScreen } from "../screens/backup/BackupScreen";
import { CalendarSettingsScreen } from "../screens/calendarSettings/CalendarSettingsScreen";
import { EventScreen } from "../screens/event/EventScreen";
import { NewEventScreen } from "../screens/event/NewEventScreen";
import { ImportRemindersScreen } from "../screens/importReminders/ImportRemindersScreen";
import { IncomingShareScreen } from "../screens/incomingShare/IncomingShareScreen";
import { ListScreen } from "../screens/list/ListScreen";
import { NoteScreen } from "../screens/note/NoteScreen";
import { NotFoundScreen } from "../screens/notFound/NotFoundScreen";
import { PrivacyScreen } from "../screens/privacy/PrivacyScreen";
import { QuestionScreen } from "../screens/question/QuestionScreen";
import { QuestionsScreen } from "../screens/questions/QuestionsScreen";
import { RecentlyDeletedScreen } from "../screens/recentlyDeleted/RecentlyDeletedScreen";
import { SearchScreen } from "../screens/search/SearchScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { JoinScreen } from "../screens/sharing/JoinScreen";
import { ShareScreen } from "../screens/sharing/ShareScreen";
import { StarredScreen } from "../screens/starred/StarredScreen";
import { TaskScreen } from "../screens/task/TaskScreen";
import { WeekScreen } from "../screens/week/WeekScreen";
import { useIsWide } from "../theme";
import { createSplitNavigator } from "./wide/createSplitNavigator";

const Stack = createSplitNavigator();

export function RootStack(): ReactElement {
  const animation = useIsWide() ? "fade" : "default";
  // iOS 26 starts the back gesture anywhere by default, which competes with swiping a row.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Week" component={WeekScreen} />
      <Stack.Screen name="List" component={ListScreen} getId={({ params }) => params.listId} />
      <Stack.Screen name="Starred" component={StarredScreen} />
      <Stack.Screen name="Task" component={TaskScreen} getId={({ params }) => params.taskId} />
      <Stack.Screen name="IncomingShare" component={IncomingShareScreen} />
      <Stack.Screen name="Event" component={EventScreen} getId={({ params }) => params.eventId} />
      <Stack.Screen name="NewEvent" component={NewEventScreen} />
      <Stack.Screen name="Note" component={NoteScreen} getId={({ params }) => params.noteId} />
      <Stack.Screen name="Questions" component={QuestionsScreen} />
      <Stack.Screen name="Question" component={QuestionScreen} getId={({ params }) => params.questionId} />
      <Stack.Screen
        name="Attachment"
        component={AttachmentScreen}
        getId={({ params }) => params.attachmentId}
      />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="CalendarSettings" component={CalendarSettingsScreen} />
      <Stack.Screen name="ImportReminders" component={ImportRemindersScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
