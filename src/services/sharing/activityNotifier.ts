import { selectEntity } from "../../database/entities";
import { type Activity, describeActivities } from "../../domain/sharing/activity";
import type { Core } from "../core";

/** Changes that arrive closer together than this make one notification. */
export const BURST_INTERVAL_MS = 2_000;

/** Collects what other members did to one list, and shows it as one local notification. */
export class ActivityNotifier {
  private activities: Activity[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly core: Core,
    private readonly listId: string,
  ) {}

  addActivities(activities: Activity[]): void {
    this.activities = this.activities.concat(activities);
  }

  presentAfterBurst(): void {
    clearTimeout(this.timer);
    if (this.activities.length > 0) this.timer = setTimeout(() => void this.presentNow(), BURST_INTERVAL_MS);
  }

  async presentNow(): Promise<void> {
    const { activities, core, listId } = this;
    this.clear();
    if (activities.length === 0) return;
    try {
      const list = await core.database.read((reader) => selectEntity(reader, "list", listId));
      if (list === null || (await core.adapters.notifications.getPermission()) !== "granted") return;
      await core.adapters.notifications.present({
        id: `share_${listId}`,
        title: list.name,
        body: describeActivities(activities),
        target: { entityType: "list", entityId: listId },
      });
    } catch (error) {
      core.adapters.logError("A shared list's notification failed.", error);
    }
  }

  clear(): void {
    clearTimeout(this.timer);
    this.activities = [];
  }
}
