import { useNavigation } from "@react-navigation/native";

import { useOpenedNotifications } from "../../hooks/useNotifications";

/** Opens the item of a tapped notification. Mount it after the navigator. */
export function NotificationRouter(): null {
  const navigation = useNavigation();
  useOpenedNotifications(({ entityType, entityId }) => {
    if (entityType === "task") navigation.navigate("Task", { taskId: entityId });
    else if (entityType === "event") navigation.navigate("Event", { eventId: entityId });
    else navigation.navigate("List", { listId: entityId });
  });
  return null;
}
