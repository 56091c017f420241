import { useNavigation } from "@react-navigation/native";

import { useCloseAppSheets } from "../../hooks/system/useCloseAppSheets";
import { useOpenedNotifications } from "../../hooks/useNotifications";

/** Opens the item of a tapped notification. Mount it after the navigator. */
export function NotificationRouter(): null {
  const navigation = useNavigation();
  const closeAppSheets = useCloseAppSheets();
  useOpenedNotifications(({ entityType, entityId }) => {
    closeAppSheets();
    if (entityType === "task") navigation.navigate("Task", { taskId: entityId });
    else if (entityType === "event") navigation.navigate("Event", { eventId: entityId });
    else navigation.navigate("List", { listId: entityId });
  });
  return null;
}
