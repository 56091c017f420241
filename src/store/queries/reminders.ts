import type { PermissionStatus } from "../../types/adapters/device";
import { api, defineRuntimeQuery } from "../api";

export const { useGetNotificationPermissionQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query<PermissionStatus, void>(
      defineRuntimeQuery(["reminders"], ({ adapters }) => adapters.notifications.getPermission()),
    ),
  }),
});
