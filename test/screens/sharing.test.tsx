import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { INBOX_ID } from "../../src/domain/newEntities";
import { updateEntity } from "../../src/services/commands/entityCommands";
import { createHousehold, createSharingDevice, startSharingServer } from "../sharing/sharingDevices";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const findButton = (name) => screen.findByRole("button", { name });
const openShareScreen = (device, listId = device.listId) =>
  renderApp(device, { path: `list/${listId}/share` });
const openInvite = (device, { sharedId, inviteCode }) =>
  renderApp(device, { path: `join/${sharedId}.${inviteCode}` });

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
  let alex, jo, sharedId, milkId, invite, server, serverTime;

  beforeEach(async () => {
    serverTime = new Date("2027-01-13T10:00:00Z");
    ({ alex, jo, sharedId, milkId, invite, server } = await createHousehold({ getNow: () => serverTime }));
  });

  const passEightDays = () => (serverTime = new Date("2027-01-21T10:00:00Z"));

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
    await jo.sync();
    expect(await jo.getSummary()).toMatchObject({ status: "revoked" });
  });

  test("the owner replaces an expired invite", async () => {
    passEightDays();
    const user = await openShareScreen(alex);
    await user.press(await findButton("Make a new link"));
    await user.press(await findButton("Copy link"));
    await screen.findByText("Link copied");
    expect(alex.adapters.copiedTexts).toEqual([expect.not.stringContaining(invite.inviteCode)]);
  });

  test("the owner stops sharing", async () => {
    await pressAndConfirm(await openShareScreen(alex), "Stop sharing");
    await screen.findByText("This list is now private");
    await jo.sync();
    expect(await jo.getSummary()).toMatchObject({ status: "revoked" });
  });

  test("a member leaves", async () => {
    await pressAndConfirm(await openShareScreen(jo), "Leave list");
    await screen.findByText("This list is now private");
    await alex.sync();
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

  describe("joining", () => {
    let sam;

    beforeEach(async () => {
      sam = await createSharingDevice(server);
    });

    test("from a deep link asks for a name and opens the list", async () => {
      const user = await openInvite(sam, invite);
      await screen.findByText(/share this list with Alex and 1 other/);
      await user.type(screen.getByLabelText("Your name"), "Sam");
      await user.press(await findButton("Join list"));
      expect(await screen.findByRole("checkbox", { name: "Milk" })).toBeOnTheScreen();
    });

    test("from a pasted message shows the list", async () => {
      sam.adapters.sharing.clipboardText = `Join us! ${(await alex.getSummary()).inviteLink}`;
      const user = await renderApp(sam, { path: "join" });
      await user.press(await findButton("Paste link"));
      expect(await screen.findByRole("heading", { name: "Groceries" })).toBeOnTheScreen();
    });

    test("with text that is no invite says so", async () => {
      const user = await renderApp(sam, { path: "join" });
      await user.paste(await screen.findByLabelText("Invite link"), "https://example.com");
      expect(await screen.findByText(/isn’t a whole invite link/)).toBeOnTheScreen();
    });

    test("with a replaced invite says so", async () => {
      await alex.actions.resetInvite(sharedId);
      await openInvite(sam, invite);
      expect(await screen.findByText("This invite no longer works")).toBeOnTheScreen();
    });

    test("with an expired invite says so", async () => {
      passEightDays();
      await openInvite(sam, invite);
      expect(await screen.findByText("This invite has expired")).toBeOnTheScreen();
    });

    test("offline offers to try again", async () => {
      sam.link.isOffline = true;
      const user = await openInvite(sam, invite);
      await screen.findByText("You’re offline");
      sam.link.isOffline = false;
      await user.press(await findButton("Try again"));
      expect(await findButton("Join list")).toBeOnTheScreen();
    });

    test("twice offers the list", async () => {
      await openInvite(jo, invite);
      expect(await findButton("Open list")).toBeOnTheScreen();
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
      fireEvent(await screen.findByLabelText("Notify me of changes"), "valueChange", false);
      await waitFor(() =>
        expect(jo.link.requests).toContainEqual(
          expect.objectContaining({ method: "PUT", body: { notify: false } }),
        ),
      );
    });
  });
});
