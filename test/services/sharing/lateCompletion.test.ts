import { getSuccessorId } from "../../../src/domain/tasks/completion";
import { updateEntity } from "../../../src/services/commands/entityCommands";
import { completeTask, reopenTask } from "../../../src/services/commands/taskCompletion";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { createHousehold, createSharingDevice } from "../../sharing/sharingDevices";
import { TODAY } from "../../support/createTestAdapters";

const MINUTES_PER_DAY = 24 * 60;

let alex, jo, invite, server, syncAll, choreId;

beforeEach(async () => {
  ({ alex, jo, invite, server, syncAll } = await createHousehold());
  const repeatRule = { frequency: "daily", anchorDate: TODAY };
  choreId = await alex.add("task", {
    title: "Feed the cat",
    listId: alex.listId,
    dueDate: TODAY,
    repeatRule,
  });
  await syncAll();
});

async function getOpenChores(device) {
  return (await device.getAll("task")).filter(({ repeatRule, status }) => repeatRule && status === "open");
}

describe("a repeating task that an offline member completes a day after another", () => {
  async function completeLate() {
    jo.link.isOffline = true;
    jo.adapters.clock.advanceMinutes(MINUTES_PER_DAY);
    await jo.run(completeTask(choreId));
    await syncAll();
  }

  test("does not reopen a successor that has been completed", async () => {
    await alex.run(completeTask(choreId));
    await alex.run(completeTask(getSuccessorId(choreId)));

    await completeLate();

    expect(await getOpenChores(alex)).toHaveLength(1);
    expect(await getOpenChores(jo)).toHaveLength(1);
  });

  test("keeps the edits of the successor", async () => {
    await alex.run(completeTask(choreId));
    await alex.run(updateEntity("task", getSuccessorId(choreId), { notes: "Half a tin" }));

    await completeLate();

    expect(await getOpenChores(jo)).toMatchObject([{ notes: "Half a tin" }]);
  });

  test("has a successor although the earlier completion was undone", async () => {
    const undoChanges = await alex.run(completeTask(choreId));
    await alex.sync();
    await alex.run(undoCommand(undoChanges));

    await completeLate();

    expect(await getOpenChores(alex)).toMatchObject([{ dueDate: "2027-01-15" }]);
  });
});

test("a member who joined after the completion removes the successor by reopening", async () => {
  await alex.run(completeTask(choreId));
  await alex.sync();
  const sam = await createSharingDevice(server);
  sam.adapters.clock.advanceMinutes(1);
  await sam.join(invite, "Sam");

  await sam.run(reopenTask(choreId));

  expect(await getOpenChores(sam)).toMatchObject([{ id: choreId }]);
});
