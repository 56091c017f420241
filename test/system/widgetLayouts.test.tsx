import { fireEvent, render, screen } from "@testing-library/react-native";

import { evaluateLayout } from "./iosWidgetRuntime";
import { getWidgetDays } from "./widgetSupport";
import { WidgetPreview } from "../../dev/system/WidgetPreview";
import { createItemLink, LINKS } from "../../src/domain/system/links";
import { DARK_COLORS } from "../../src/theme/colors";
import { TodayWidget } from "../../src/widgets/android/TodayWidget";
import { WIDGET_COLORS } from "../../src/widgets/android/widgetProps";
import { renderCaptureLayout } from "../../src/widgets/ios/captureLayout";
import { CAPTURE_WIDGETS } from "../../src/widgets/ios/captureWidgets";
import { createTodayTimeline } from "../../src/widgets/ios/createTodayTimeline";
import { renderTodayLayout } from "../../src/widgets/ios/todayLayout";
import { TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";

async function createDeviceWithTasks(...titles) {
  const device = await createTestDevice();
  const taskIds = [];
  for (const title of titles) taskIds.push(await device.add("task", { title, dueDate: TODAY }));
  return { device, taskIds };
}

describe("iOS", () => {
  const getTimeline = async (device) => createTodayTimeline(await getWidgetDays(device));
  const evaluateToday = (props, environment = {}) =>
    evaluateLayout(renderTodayLayout, props, { widgetFamily: "systemMedium", ...environment });
  const tapFirstCheckbox = (props) => ({ ...props, ...evaluateToday(props).buttons[0].onPress() });

  test.each([
    ["accessoryRectangular", 2],
    ["systemSmall", 3],
    ["systemMedium", 3],
    ["systemLarge", 8],
  ])("the %s widget shows %i tasks", async (widgetFamily, taskCount) => {
    const { device } = await createDeviceWithTasks(..."ABCDEFGHI");
    const [{ props }] = await getTimeline(device);

    expect(evaluateToday(props, { widgetFamily }).buttons).toHaveLength(taskCount);
  });

  test("an empty widget says so and offers typing and dictation", async () => {
    const [{ props }] = await getTimeline(await createTestDevice());

    expect(evaluateToday(props)).toMatchObject({
      texts: expect.arrayContaining(["Nothing due today"]),
      links: [LINKS.type, LINKS.dictate],
    });
  });

  test("a tap lowers the count before the app runs", async () => {
    const { device } = await createDeviceWithTasks("Milk", "Bread");
    const [{ props }] = await getTimeline(device);

    expect(evaluateToday(tapFirstCheckbox(props)).texts).toContain("Wed, Jan 13 · 1 to do");
  });

  test("a tap completes the task when the app runs", async () => {
    const { device, taskIds } = await createDeviceWithTasks("Milk");
    const [{ props }] = await getTimeline(device);

    device.adapters.system.setState({ pendingToggles: tapFirstCheckbox(props).toggles });
    await device.runtime.reconcile();

    expect((await device.get("task", taskIds[0])).status).toBe("done");
  });

  test("a second tap takes the first back", async () => {
    const { device } = await createDeviceWithTasks("Milk");
    const [{ props }] = await getTimeline(device);

    expect(tapFirstCheckbox(tapFirstCheckbox(props)).toggles).toEqual([]);
  });

  test("the background follows dark mode", async () => {
    const [{ props }] = await getTimeline(await createTestDevice());

    expect(JSON.stringify(evaluateToday(props, { colorScheme: "dark" }).rootModifiers)).toContain(
      DARK_COLORS.surface,
    );
  });

  test("when the prepared days have passed, the widget asks to open the app", async () => {
    const lastEntry = (await getTimeline(await createTestDevice())).at(-1);

    expect(lastEntry.date).toEqual(new Date("2027-01-27T00:00"));
    expect(evaluateToday(lastEntry.props).texts).toContain("Open Offhand to see today.");
  });

  test("the timeline has no null, which a property list cannot hold", async () => {
    const { device } = await createDeviceWithTasks("Milk");

    expect(JSON.stringify(await getTimeline(device), (_key, value) => value ?? "missing")).not.toContain(
      "missing",
    );
  });

  test("the gallery's placeholder draws without props", () => {
    expect(evaluateToday({}).texts).toEqual(["Today"]);
  });

  test.each(CAPTURE_WIDGETS)("$name opens its link", ({ props }) => {
    expect(evaluateLayout(renderCaptureLayout, props).rootModifiers).toContainEqual({
      $type: "widgetURL",
      url: props.link,
    });
  });
});

describe("Android", () => {
  async function renderWidget(device) {
    const [day] = await getWidgetDays(device);
    const onClick = jest.fn();
    render(
      <WidgetPreview widget={<TodayWidget day={day} colors={WIDGET_COLORS.light} />} onClick={onClick} />,
    );
    return (name) => {
      fireEvent.press(screen.getByRole("button", { name }));
      return onClick.mock.lastCall[0].clickActionData;
    };
  }

  test("a checkbox completes its task", async () => {
    const { device, taskIds } = await createDeviceWithTasks("Milk");
    const tap = await renderWidget(device);

    await device.runtime.system.handleWidgetToggles([{ ...tap("Complete Milk"), tappedAtMs: 0 }]);

    expect((await device.get("task", taskIds[0])).status).toBe("done");
  });

  test("the checkbox of a task with open subtasks opens the task", async () => {
    const { device, taskIds } = await createDeviceWithTasks("Pack");
    await device.add("task", { title: "Kitchen", parentTaskId: taskIds[0] });
    const tap = await renderWidget(device);

    expect(tap("Complete Pack")).toEqual({ uri: createItemLink("task", taskIds[0]) });
  });

  test.each([
    ["Type something new", LINKS.type],
    ["Dictate something new", LINKS.dictate],
    ["Nothing due today", LINKS.today],
  ])("in an empty widget, “%s” opens %s", async (name, uri) => {
    const tap = await renderWidget(await createTestDevice());

    expect(tap(name)).toEqual({ uri });
  });

  test("past ten tasks the list ends with a link to the rest", async () => {
    const { device } = await createDeviceWithTasks(..."ABCDEFGHIJK");
    const tap = await renderWidget(device);

    expect(tap("See all")).toEqual({ uri: LINKS.today });
  });
});
