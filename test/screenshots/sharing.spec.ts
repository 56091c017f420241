import { ApiClient } from "../sharing/apiClient";
import {
  getInviteLink,
  joinWithLink,
  openAppWithServer,
  openShareScreen,
  sharingFixtures,
  submitName,
} from "../sharing/browserDevices";
import { addEntity } from "../support/browser";
import { saveScreenshots, tapButton, test as screenshotTest } from "../support/screenshots";

const test = screenshotTest.extend(sharingFixtures);

test.slow();

const setOffline = (page, isOffline) =>
  page.evaluate((value) => simulator.adapters.sharing.network.setState({ isOffline: value }), isOffline);

/** For the states that follow a refusal by the server, which Chromium logs as an error. */
const ignoreConsole = (page) => page.removeAllListeners("console");

async function saveWhenVisible(page, text, name) {
  await page.getByText(text).last().waitFor();
  await saveScreenshots(page, name);
}

test("sharing, as the owner", async ({ page, secondPage, serverUrl }) => {
  // Headless Chromium has no share sheet, and a phone does.
  await page.addInitScript(() => Object.assign(navigator, { share: async () => undefined }));
  const listId = await openShareScreen(page, serverUrl);
  await saveWhenVisible(page, "Do it together", "share-start");
  await submitName(page, "Alex", "Create invite link");
  await joinWithLink(secondPage, serverUrl, await getInviteLink(page), "Josephine Fairweather-Okonkwo");
  await saveWhenVisible(page, "Josephine", "share-owner");

  await page.getByRole("button", { name: /Remove Josephine/ }).tap();
  await saveWhenVisible(page, "They keep what is on the list", "share-remove");
  await page.getByRole("button", { name: "Cancel" }).tap();

  await setOffline(page, true);
  await addEntity(page, "task", { title: "Eggs", listId });
  await saveWhenVisible(page, "You’re offline", "share-offline");

  await openAppWithServer(page, serverUrl, "lists");
  await saveWhenVisible(page, "Shared with", "share-lists");
  await tapButton(page, /^Groceries,/);
  await tapButton(page, "List options");
  await tapButton(page, "Delete list");
  await saveWhenVisible(page, "Delete this shared list?", "share-delete");

  await openAppWithServer(page, serverUrl, "settings");
  await saveWhenVisible(page, "Share ID", "share-settings");

  await openAppWithServer(page, serverUrl, `list/${listId}/share`);
  ignoreConsole(page);
  await addEntity(page, "task", { title: "Birthday cake", notes: "a".repeat(20_001), listId });
  await saveWhenVisible(page, "Not everything was shared", "share-rejected");
});

test("sharing, as a member", async ({ page, serverUrl }) => {
  const owner = new ApiClient(serverUrl);
  await owner.createShare();
  const invite = `${owner.sharedId}.${owner.inviteCode}`;

  await page.goto(`${serverUrl}/invite#${invite}`);
  await saveWhenVisible(page, "Open in Offhand", "join-web-page");
  await openAppWithServer(page, serverUrl, "join");
  await saveWhenVisible(page, "Got an invite?", "join-paste");
  await setOffline(page, true);
  await page.getByLabel("Invite link").fill(invite);
  await saveWhenVisible(page, "You’re offline", "join-offline");
  await setOffline(page, false);
  await page.getByRole("button", { name: "Try again" }).tap();
  await saveWhenVisible(page, "You’re invited", "join-valid");
  await submitName(page, "Jo", "Join list");
  await saveWhenVisible(page, "Up to date", "share-list-status");
  await page.getByRole("button", { name: /Up to date/ }).tap();
  await saveWhenVisible(page, "Leave list", "share-member");

  ignoreConsole(page);
  await owner.send("DELETE", `/shares/${owner.sharedId}`);
  await saveWhenVisible(page, "Keep as a private list", "share-revoked");
  await openAppWithServer(page, serverUrl, `join/${invite}`);
  await saveWhenVisible(page, "This invite no longer works", "join-invalid");
});

test("sharing, with no server", async ({ page }) => {
  await openAppWithServer(page, "none", "join");
  await saveWhenVisible(page, "Sharing isn’t set up", "share-unavailable");
});
