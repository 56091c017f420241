import type { Page } from "@playwright/test";

import { startServerProcess } from "./serverProcess";
import { createTestDatabase } from "./testDatabase";
import { addEntity, openApp } from "../support/browser";

/** Fixtures for `test.extend`: the production server on a database of its own, and a second device. */
export const sharingFixtures = {
  serverUrl: async ({ baseURL: _baseUrl }, runTest) => {
    const database = await createTestDatabase();
    const server = await startServerProcess(database.url);
    await runTest(server.url);
    await server.stop();
    await database.drop();
  },
  secondPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
};

export function openAppWithServer(page: Page, serverUrl: string, path = "") {
  return openApp(page, { path: `${path}?sharingUrl=${encodeURIComponent(serverUrl)}` });
}

/** Opens the Share screen of a new list with the task Milk, and returns the list's id. */
export async function openShareScreen(page: Page, serverUrl: string) {
  await openAppWithServer(page, serverUrl);
  const listId = await addEntity(page, "list", { name: "Groceries", color: "green", sortIndex: 0 });
  await addEntity(page, "task", { title: "Milk", listId });
  await openAppWithServer(page, serverUrl, `list/${listId}/share`);
  return listId;
}

export async function submitName(page: Page, name: string, buttonName: string) {
  await page.getByLabel("Your name").fill(name);
  await page.getByRole("button", { name: buttonName }).tap();
}

export function getInviteLink(page: Page) {
  return page.getByText(/\/invite#/).innerText();
}

export async function joinWithLink(page: Page, serverUrl: string, inviteLink: string, name: string) {
  await openAppWithServer(page, serverUrl, "join");
  await page.getByLabel("Invite link").fill(inviteLink);
  await submitName(page, name, "Join list");
  await page.getByText("Up to date").waitFor();
}
