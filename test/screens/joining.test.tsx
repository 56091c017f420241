import { screen } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import { createHousehold, createSharingDevice } from "../sharing/sharingDevices";
import { renderApp } from "../support/renderApp";

let alex, jo, sam, invite, serverTime;

beforeEach(async () => {
  serverTime = new Date("2027-01-13T10:00:00Z");
  const household = await createHousehold({ getNow: () => serverTime });
  ({ alex, jo, invite } = household);
  sam = await createSharingDevice(household.server);
});

const openInvite = (device) => renderApp(device, { path: `join/${invite.sharedId}.${invite.inviteCode}` });

describe("joining", () => {
  test("from a deep link asks for a name and opens the list", async () => {
    const user = await openInvite(sam);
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
    await alex.actions.resetInvite(invite.sharedId);
    await openInvite(sam);
    expect(await screen.findByText("This invite no longer works")).toBeOnTheScreen();
  });

  test("with an expired invite says so", async () => {
    serverTime = new Date("2027-01-21T10:00:00Z");
    await openInvite(sam);
    expect(await screen.findByText("This invite has expired")).toBeOnTheScreen();
  });

  test("offline offers to try again", async () => {
    sam.link.isOffline = true;
    const user = await openInvite(sam);
    await screen.findByText("You’re offline");
    sam.link.isOffline = false;
    await user.press(await findButton("Try again"));
    expect(await findButton("Join list")).toBeOnTheScreen();
  });

  test("twice offers the list", async () => {
    await openInvite(jo);
    expect(await findButton("Open list")).toBeOnTheScreen();
  });
});
