import {
  getInviteLink,
  joinWithLink,
  openAppWithServer,
  openShareScreen,
  sharingFixtures,
  submitName,
} from "../sharing/browserDevices";
import { expect, test as browserTest } from "../support/browser";

const test = browserTest.extend(sharingFixtures);

// Each test starts a server and loads the app several times.
test.slow();

const DELIVERY_TIMEOUT_MS = 5_000;

const getTask = (page, title) => page.getByRole("checkbox", { name: title });

async function addTask(page, title) {
  const field = page.getByRole("textbox", { name: "Add a task" });
  await field.fill(title);
  await field.press("Enter");
  await expect(getTask(page, title)).toBeVisible();
}

test.beforeEach(async ({ page, secondPage, serverUrl }) => {
  const listId = await openShareScreen(page, serverUrl);
  await submitName(page, "Alex", "Create invite link");
  await joinWithLink(secondPage, serverUrl, await getInviteLink(page), "Jo");
  await openAppWithServer(page, serverUrl, `list/${listId}`);
  await expect(page.getByRole("button", { name: "Up to date, shared by Alex and Jo" })).toBeVisible();
});

test("acceptance check 9: a task added on one device appears on the other, with a notification", async ({
  page,
  secondPage,
}) => {
  await addTask(page, "Eggs");
  await expect(getTask(secondPage, "Eggs")).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
  await expect(secondPage.getByRole("alertdialog")).toContainText("Alex added “Eggs”");
  await expect(page.getByRole("alertdialog")).toBeHidden();
});

test("acceptance check 11: edits made offline persist, and sync after reconnecting", async ({
  page,
  secondPage,
  serverUrl,
}) => {
  // Only the sharing server is cut off, since the dev server has to deliver the app again on reload.
  await page.route(`${serverUrl}/**`, (route) => route.abort("internetdisconnected"));
  await addTask(page, "Eggs");
  await getTask(page, "Milk").tap();
  await expect(page.getByText("Offline · 2 changes waiting")).toBeVisible();

  await page.reload();
  await expect(getTask(page, "Eggs")).toBeVisible();
  await expect(page.getByText("Offline · 2 changes waiting")).toBeVisible();
  await expect(getTask(secondPage, "Eggs")).toBeHidden();

  await page.unrouteAll();
  await expect(getTask(secondPage, "Eggs")).toHaveCount(1);
  await expect(secondPage.getByRole("button", { name: /Completed.*1/ })).toBeVisible();
  await expect(page.getByText("Up to date")).toBeVisible();
});
