import { act, screen, waitFor } from "@testing-library/react-native";

import { findButton, setSwitch } from "./screenTestSupport";
import { INBOX_ID } from "../../src/domain/newEntities";
import { updateEntity } from "../../src/services/commands/entityCommands";
import { createHousehold, createSharingDevice, startSharingServer } from "../sharing/sharingDevices";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const openShareScreen = (device, listId = device.listId) =>
  renderApp(device, { path: `list/${listId}/share` });

/** Presses a row, then the button with the same name in its confirmation. */
async function pressAndConfirm(user, name) {
  await user.press(await findButton(name));
  await waitFor(() => expect(screen.getAllByRole("button", { name: "Cancel" })).toHaveLength(1));
  await user.press(screen.getAllByRole("button", { name }).at(-1));
}

describe("sharing a private list", () => {
  let device;

  beforeEach(async () => {
    device = await createSharingDevice(await startSharingServer());
    device.listId = await device.add("list", { name: "Groceries", sortIndex: 0 });
  });

  test("creates an invite and hands it to the system share sheet", async () => {
    const user = await openShareScreen(device);
    await user.type(await screen.findByLabelText("Your name"), "Alex");
    await user.press(await findButton("Create invite link"));
    await user.press(await findButton("Send invite"));
    const { inviteLink } = await device.getSummary();
    expect(device.adapters.sharing.sentTexts).toEqual([`Join “Groceries” on Offhand: ${inviteLink}`]);
  });

  test("says what stays on the device", async () => {
    await openShareScreen(device);
    expect(await screen.findByText(/Attachments, stars, snoozes/)).toBeOnTheScreen();
  });

  test("asks for a name", async () => {
    const user = await openShareScreen(device);
    await user.press(await findButton("Create invite link"));
    expect(await screen.findByText("Add your name.")).toBeOnTheScreen();
    expect(device.link.requests).toEqual([]);
  });

  test("offline says so and keeps the name", async () => {
    device.link.isOffline = true;
    const user = await openShareScreen(device);
    await user.type(await screen.findByLabelText("Your name"), "Alex");
    await user.press(await findButton("Create invite link"));
    expect(await screen.findByText(/You seem to be offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Alex");
  });

  test("is not offered for Inbox", async () => {
    await openShareScreen(device, INBOX_ID);
    expect(await screen.findByText("Inbox is just for you")).toBeOnTheScreen();
  });

  test("explains itself in a build with no server", async () => {
    const plainDevice = await createTestDevice();
    await openShareScreen(plainDevice, await plainDevice.add("list", { name: "Groceries", sortIndex: 0 }));
    expect(await screen.findByText("Sharing isn’t set up")).toBeOnTheScreen();
  });
});

describe("a shared list", () => {
  let alex, jo, milkId, invite, server, serverTime;

  beforeEach(async () => {
    serverTime = new Date("2027-01-13T10:00:00Z");
    ({ alex, jo, milkId, invite, server } = await createHousehold({ getNow: () => serverTime }));
  });

  test("shows its members and status", async () => {
    await renderApp(alex, { path: `list/${alex.listId}` });
    expect(await findButton("Up to date, shared by Alex and Jo")).toBeOnTheScreen();
  });

  test("shows the changes that wait while offline", async () => {
    alex.link.isOffline = true;
    await alex.add("task", { title: "Eggs", listId: alex.listId });
    await renderApp(alex, { path: `list/${alex.listId}` });
    expect(await screen.findByText("Offline · 1 change waiting")).toBeOnTheScreen();
  });

  test("names the item whose change the server rejected", async () => {
    await alex.run(updateEntity("task", milkId, { notes: "a".repeat(20_001) }));
    const user = await renderApp(alex, { path: `list/${alex.listId}` });
    await user.press(await findButton(/1 item not shared/));
    expect(await screen.findByText(/didn’t accept your change to “Milk”/)).toBeOnTheScreen();
  });

  test("the owner removes a member", async () => {
    const user = await openShareScreen(alex);
    await user.press(await findButton("Remove Jo"));
    await user.press(await findButton("Remove"));
    await screen.findByText("Removed Jo");
    await act(jo.sync);
    expect(await jo.getSummary()).toMatchObject({ status: "revoked" });
  });

  test("the owner replaces an expired invite", async () => {
    serverTime = new Date("2027-01-21T10:00:00Z");
    const user = await openShareScreen(alex);
    await user.press(await findButton("Make a new link"));
    await user.press(await findButton("Copy link"));
    await screen.findByText("Link copied");
    expect(alex.adapters.copiedTexts).toEqual([expect.not.stringContaining(invite.inviteCode)]);
  });

  test("the owner stops sharing", async () => {
    await pressAndConfirm(await openShareScreen(alex), "Stop sharing");
    await screen.findByText("This list is now private");
    await act(jo.sync);
    expect(await jo.getSummary()).toMatchObject({ status: "revoked" });
  });

  test("a member leaves", async () => {
    await pressAndConfirm(await openShareScreen(jo), "Leave list");
    await screen.findByText("This list is now private");
    await act(alex.sync);
    expect((await alex.getSummary()).membership.members).toHaveLength(1);
  });

  test("no longer shared offers to try again", async () => {
    server.faults.failureStatus = 403;
    const user = await openShareScreen(jo);
    await screen.findByText("No longer shared");
    server.faults.failureStatus = null;
    await user.press(await findButton("Try again"));
    expect(await screen.findByText("Up to date")).toBeOnTheScreen();
  });

  describe("deleting it", () => {
    async function requestDeletion() {
      const user = await renderApp(alex, { path: `list/${alex.listId}` });
      await user.press(await findButton("List options"));
      await user.press(await findButton("Delete list"));
      await screen.findByText("Delete this shared list?");
      return user;
    }

    test("happens once it is confirmed", async () => {
      const user = await requestDeletion();
      await user.press(await findButton("Delete"));
      await screen.findByText("Deleted “Groceries”");
      expect(await alex.get("list", alex.listId)).toMatchObject({ deletedAt: expect.any(String) });
    });

    test("warns the owner that sharing ends for everyone", async () => {
      await requestDeletion();

      expect(screen.getByText(/ends for everyone/)).toBeOnTheScreen();
    });

    test("can be canceled", async () => {
      const user = await requestDeletion();
      await user.press(await findButton("Cancel"));
      expect(screen.queryByText("Delete this shared list?")).toBeNull();
      expect(await alex.get("list", alex.listId)).toMatchObject({ deletedAt: null });
    });
  });

  describe("Settings", () => {
    test("masks the share ID until asked", async () => {
      const shareId = await jo.runtime.sharing.preferences.getShareId();
      const user = await renderApp(jo, { path: "settings" });
      const row = await findButton("Share ID, Show");
      expect(screen.queryByText(shareId)).toBeNull();
      await user.press(row);
      expect(screen.getByText(shareId)).toBeOnTheScreen();
    });

    test("turns notifications off on the server", async () => {
      await renderApp(jo, { path: "settings" });
      await setSwitch("Notify me of changes", false);
      await waitFor(() =>
        expect(jo.link.requests).toContainEqual(
          expect.objectContaining({ method: "PUT", body: { notify: false } }),
        ),
      );
    });
  });
});
