import { z } from "zod";

import type { ActivityTracker } from "./activityTracker";
import { writeBackup } from "./writeBackup";
import { selectBackupSize } from "../../database/backup/backupPages";
import { createAutomaticFileName } from "../../domain/backup/backupFileNames";
import { getLocalDate } from "../../domain/calendarDates";
import { UserFacingError } from "../../domain/UserFacingError";
import type { BackupDestination } from "../../types/adapters/backup";
import { coalesceCalls } from "../coalesceCalls";
import type { Core } from "../core";
import { createStoredSettings } from "../createStoredSettings";

const KEPT_BACKUP_COUNT = 7;
/** Lets the app start before the first check. */
const FIRST_CHECK_DELAY_MS = 10_000;
const CHECK_INTERVAL_MS = 60 * 60_000;

const UNAVAILABLE_MESSAGES: Record<BackupDestination["kind"], string> = {
  iCloud: "iCloud Drive is off. Sign in to iCloud and allow Offhand in the Settings app.",
  directory: "Offhand can’t open the backup folder. Choose it again to allow access.",
};
const WRITE_FAILED_MESSAGE = "The backup couldn’t be written. Check your free storage.";

const settingsSchema = z.object({
  isEnabled: z.boolean().default(false),
  locationName: z.string().nullable().default(null),
  /** What this install wrote, newest first. No other file is ever deleted. */
  savedBackups: z.array(z.object({ fileId: z.string(), createdAt: z.string() })).default([]),
  /** Why the last attempt failed, in the user's words. */
  failureMessage: z.string().nullable().default(null),
});

export type AutomaticBackupSettings = z.infer<typeof settingsSchema>;
type SavedBackup = AutomaticBackupSettings["savedBackups"][number];

/** A backup's failure is stored as `failureMessage`, and is not thrown. */
export type AutomaticBackup = {
  getSettings: () => Promise<AutomaticBackupSettings>;
  /** Asks for a directory where one is needed, and makes the first backup. Call it directly from a tap. */
  enable: () => Promise<void>;
  disable: () => Promise<void>;
  backUpNow: () => Promise<void>;
  /** Backs up unless there is a backup from today. */
  backUpIfDue: () => Promise<void>;
  startTimer: () => Promise<void>;
  stopTimer: () => void;
};

function isFromDay({ createdAt }: SavedBackup, day: Date): boolean {
  return getLocalDate(new Date(createdAt)) === getLocalDate(day);
}

export function createAutomaticBackup(core: Core, { runActivity }: ActivityTracker): AutomaticBackup {
  const { clock, createId, logError, backup } = core.adapters;
  const settings = createStoredSettings(core, "backup", settingsSchema);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** Keeps one backup per day, so that backing up again today displaces no earlier day. */
  async function recordBackup(destination: BackupDestination, fileId: string, now: Date): Promise<void> {
    const { savedBackups } = await settings.read();
    const keptBackups = savedBackups
      .filter((saved) => !isFromDay(saved, now))
      .slice(0, KEPT_BACKUP_COUNT - 1);
    await settings.update({
      savedBackups: [{ fileId, createdAt: now.toISOString() }, ...keptBackups],
      failureMessage: null,
    });
    for (const expired of savedBackups.filter((saved) => !keptBackups.includes(saved))) {
      await destination
        .deleteFile(expired.fileId)
        .catch((error) => logError("An expired backup was not deleted.", error));
    }
  }

  async function saveBackup(destination: BackupDestination): Promise<void> {
    if (!(await destination.isAvailable())) throw new UserFacingError(UNAVAILABLE_MESSAGES[destination.kind]);
    if ((await core.database.read(selectBackupSize)).entityCount === 0)
      return settings.update({ failureMessage: null });
    await runActivity("backingUp", async (reportProgress) => {
      const now = clock.getNow();
      const writer = await destination.createFile(createAutomaticFileName(now, createId()));
      await recordBackup(destination, (await writeBackup(core, writer, reportProgress)).result, now);
    });
  }

  const backUpNow = coalesceCalls(async () => {
    if (backup.destination === null) return;
    await saveBackup(backup.destination).catch((error) => {
      const isUserFacing = error instanceof UserFacingError;
      if (!isUserFacing) logError("The automatic backup failed.", error);
      return settings.update({ failureMessage: isUserFacing ? error.message : WRITE_FAILED_MESSAGE });
    });
  });

  const backUpIfDue = coalesceCalls(async () => {
    const { isEnabled, savedBackups } = await settings.read();
    if (isEnabled && !savedBackups.some((saved) => isFromDay(saved, clock.getNow()))) await backUpNow();
  });

  function scheduleCheck(delayMs: number): void {
    clearTimeout(timer);
    if (isStopped) return;
    timer = setTimeout(() => {
      scheduleCheck(CHECK_INTERVAL_MS);
      backUpIfDue().catch((error) => logError("The automatic backup could not start.", error));
    }, delayMs);
  }

  return {
    getSettings: settings.read,
    backUpNow,
    backUpIfDue,
    enable: async () => {
      const locationName = await backup.destination?.connect();
      if (!locationName) return;
      await settings.update({ isEnabled: true, locationName, failureMessage: null });
      scheduleCheck(CHECK_INTERVAL_MS);
      await backUpNow();
    },
    disable: () => {
      clearTimeout(timer);
      return settings.update({ isEnabled: false, failureMessage: null });
    },
    startTimer: async () => {
      isStopped = false;
      if ((await settings.read()).isEnabled) scheduleCheck(FIRST_CHECK_DELAY_MS);
    },
    stopTimer: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
