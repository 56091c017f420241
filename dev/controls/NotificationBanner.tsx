import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useObservableState } from "./useObservableState";
import { Button } from "../../src/components/base/Button";
import { Text } from "../../src/components/base/Text";
import { Card } from "../../src/components/layout/Card";
import { shadows, spacing } from "../../src/theme";
import type { SimulatedNotifications } from "../standIns/simulatedNotifications";

/** Draws the latest notification as the system would, with its actions. */
export function NotificationBanner({
  notifications,
}: {
  notifications: SimulatedNotifications;
}): ReactElement | null {
  const notification = useObservableState(notifications).presented.at(-1);
  if (!notification) return null;
  return (
    <Card role="alertdialog" aria-label="Simulated notification" variant="padded" style={styles.banner}>
      <Text variant="label" color="accent">
        Simulated notification
      </Text>
      <View>
        <Text variant="bodyMedium">{notification.title}</Text>
        <Text color="textSecondary">{notification.body}</Text>
      </View>
      <View style={styles.actions}>
        {notification.target.entityType === "task" && (
          <>
            <Button
              variant="link"
              label="Done"
              onPress={() => void notifications.respond(notification, "complete")}
            />
            <Button
              variant="link"
              label="Remind me in 1 hour"
              onPress={() => void notifications.respond(notification, "snooze")}
            />
          </>
        )}
        <Button
          variant="link"
          label="Open"
          onPress={() => void notifications.respond(notification, "open")}
        />
        <Button variant="link" label="Dismiss" onPress={() => void notifications.dismiss(notification.id)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: spacing.sm,
    alignSelf: "center",
    width: "96%",
    maxWidth: 420,
    paddingBottom: spacing.xs,
    boxShadow: shadows.dialog,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
