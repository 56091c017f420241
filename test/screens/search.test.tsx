import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

async function searchFor(device: TestDevice, query: string) {
  const user = await renderApp(device, { path: "search" });
  fireEvent.changeText(await screen.findByLabelText("Search everything"), query);
  return user;
}

test("results are grouped by type", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Sign the lease" });
  await device.add("note", { title: "Lease terms" });
  await searchFor(device, "lease");

  await screen.findByText("Notes");
  expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual(["Tasks", "Notes"]);
});

test("the match is highlighted", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Meet at the Café" });
  await searchFor(device, "cafe");

  expect(await screen.findByText("Café")).toHaveStyle({ backgroundColor: "#F6EBD0" });
});

test("results follow the last keystroke", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Sign the lease" });
  const user = await searchFor(device, "lease");
  await findButton(/^Sign the lease/);

  await user.type(screen.getByLabelText("Search everything"), "hold");

  expect(await screen.findByText("Nothing found")).toBeOnTheScreen();
});

test("a result opens its item", async () => {
  const device = await createTestDevice();
  await device.add("question", {
    text: "Notice?",
    answer: "It is in the lease",
    status: "answered",
    answeredAt: "2027-01-10T12:00:00.000Z",
  });
  const user = await searchFor(device, "lease");

  await user.press(await findButton(/^Notice/));

  expect(await screen.findByLabelText("Answer")).toHaveDisplayValue("It is in the lease");
});

test("a long group shows the rest on request", async () => {
  const device = await createTestDevice();
  for (let number = 1; number <= 10; number += 1) await device.add("task", { title: `Box ${number}` });
  const user = await searchFor(device, "box");

  await user.press(await findButton("More tasks"));

  await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(10));
});
