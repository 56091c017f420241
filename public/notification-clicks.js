/* global self */

// Imported by the service worker. Passes a click on a notification or its button to the app, opening it if needed.
async function deliverClick({ notification, action }) {
  notification.close();
  const [openWindow] = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  const appWindow = openWindow ?? (await self.clients.openWindow("/"));
  appWindow?.postMessage({
    notificationResponse: {
      notificationId: notification.tag,
      target: notification.data,
      action: action || "open",
    },
  });
  if (!action) await openWindow?.focus();
}

self.addEventListener("notificationclick", (event) => event.waitUntil(deliverClick(event)));
