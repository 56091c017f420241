import type { Page } from "@playwright/test";

import { expect, test } from "../support/browser";
import { captureByKeyboard } from "../support/planner";

async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

async function openOverview(page: Page) {
  await page.goto("/");
  await page.getByText("Nothing due today").waitFor();
}

test("the export captures, saves and reopens offline", async ({ page, context }) => {
  await openOverview(page);
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await page.reload();
  await page.getByText("Nothing due today").waitFor();

  await captureByKeyboard(page, "Water the plants today");
  await page.getByRole("checkbox", { name: "Water the plants" }).waitFor();
  await page.goto("/week");

  await expect(page.getByRole("checkbox", { name: "Water the plants" })).toBeVisible();
  await expect(page).toHaveTitle("Week · Offhand");
});

test("the export has a valid manifest with icons that load", async ({ page, context, request }) => {
  await openOverview(page);
  const session = await context.newCDPSession(page);

  const { errors, data } = await session.send("Page.getAppManifest");

  const { display, icons } = JSON.parse(data);
  expect({ errors, display }).toEqual({ errors: [], display: "standalone" });
  for (const icon of icons) expect((await request.get(icon.src)).headers()["content-type"]).toBe(icon.type);
});

test("the export asks for persistent storage", async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () =>
      Boolean((document.documentElement.dataset.persistence = "requested"));
  });

  await openOverview(page);

  await expect(page.locator("html")).toHaveAttribute("data-persistence", "requested");
});

test("the first load downloads nothing from another origin and no OCR file", async ({
  page,
  context,
  baseURL,
}) => {
  const urls: string[] = [];
  context.on("request", (request) => urls.push(request.url()));

  await openOverview(page);
  await waitForServiceWorker(page);

  expect(urls.filter((url) => !url.includes(baseURL) || url.includes("/vendor/tesseract/"))).toEqual([]);
});

test("a second tab says so, and continues once the first has closed", async ({ page, context }) => {
  await openOverview(page);
  await captureByKeyboard(page, "Water the plants today");
  await page.getByRole("checkbox", { name: "Water the plants" }).waitFor();

  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText("Offhand is open in another tab")).toBeVisible();

  await page.close();
  await secondPage.getByRole("button", { name: "Continue here" }).click();
  await expect(secondPage.getByRole("checkbox", { name: "Water the plants" })).toBeVisible();
});
