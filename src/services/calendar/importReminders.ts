import { JSON_VALUES, selectEntities } from "../../database/entities";
import {
  convertReminder,
  getComparisonKey,
  getDuplicateKey,
  toListName,
} from "../../domain/calendar/reminderFields";
import { createEntityChange } from "../../domain/newEntities";
import type { DeviceCalendar, DeviceReminder, ReminderStore } from "../../types/adapters/calendar";
import type { ImportResult, ReminderListSummary } from "../../types/calendar";
import type { Change } from "../../types/changes";
import { createListChange } from "../commands/listCommands";
import type { Command, Core } from "../core";

/** Adds the open `reminders` to the list named `listName`, and adds to the counts in `result`. */
function importList(listName: string, reminders: DeviceReminder[], result: ImportResult): Command {
  return async ({ transaction, now, createId }) => {
    const lists = await selectEntities(transaction, "list", "WHERE deletedAt IS NULL ORDER BY sortIndex");
    const sameNameLists = lists.filter(({ name }) => getComparisonKey(name) === getComparisonKey(listName));
    const storedTasks = await selectEntities(
      transaction,
      "task",
      `WHERE listId IN ${JSON_VALUES} AND deletedAt IS NULL`,
      [JSON.stringify(sameNameLists.map(({ id }) => id))],
    );
    const duplicateKeys = new Set(storedTasks.map(getDuplicateKey));
    // Reminders are private, so they never go into a shared list.
    const privateList = sameNameLists.find(({ sharedId }) => sharedId === null);
    const listId = privateList?.id ?? createId();

    const taskChanges: Change[] = [];
    for (const reminder of reminders) {
      if (reminder.isCompleted) {
        result.completedCount += 1;
        continue;
      }
      const { fields, losesRepeat, losesText } = convertReminder(reminder);
      if (duplicateKeys.has(getDuplicateKey(fields))) {
        result.duplicateCount += 1;
        continue;
      }
      duplicateKeys.add(getDuplicateKey(fields));
      taskChanges.push(createEntityChange("task", createId(), { ...fields, listId }, now));
      result.importedCount += 1;
      result.droppedRepeatCount += Number(losesRepeat);
      result.shortenedCount += Number(losesText);
    }

    const needsList = privateList === undefined && (taskChanges.length > 0 || sameNameLists.length === 0);
    if (!needsList) return taskChanges;
    result.newListCount += 1;
    return [await createListChange(transaction, listId, { name: listName }, now), ...taskChanges];
  };
}

/** Imports each list in a transaction of its own. `onProgress` receives the number of finished lists. */
export async function importReminders(
  core: Core,
  store: ReminderStore,
  reminderLists: Pick<DeviceCalendar, "id" | "name">[],
  onProgress: (listCount: number) => void,
): Promise<ImportResult> {
  const result = {
    importedCount: 0,
    newListCount: 0,
    completedCount: 0,
    duplicateCount: 0,
    droppedRepeatCount: 0,
    shortenedCount: 0,
  };
  for (const [index, { id, name }] of reminderLists.entries()) {
    await core.executeCommand(importList(toListName(name), await store.listReminders(id), result));
    onProgress(index + 1);
  }
  return result;
}

export async function summarizeReminderLists(store: ReminderStore): Promise<ReminderListSummary[]> {
  const reminderLists = await store.listReminderLists();
  return Promise.all(
    reminderLists.map(async (reminderList) => {
      const reminders = await store.listReminders(reminderList.id);
      return { ...reminderList, openCount: reminders.filter(({ isCompleted }) => !isCompleted).length };
    }),
  );
}
