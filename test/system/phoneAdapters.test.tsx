import { getSharedPayloads } from "expo-sharing";
import { AppRegistry, NativeModules, Platform } from "react-native";

import { getWidgetDays } from "./widgetSupport";
import { createIncomingShareAdapter } from "../../src/platform/system/createIncomingShareAdapter";
import { TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";

// getSharedPayloads is the only function here, so the ones that fetch a shared URL cannot be called.
jest.mock("expo-sharing", () => ({ getSharedPayloads: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 12 })) }));

describe("incoming shares", () => {
  function readPayload(payload) {
    getSharedPayloads.mockReturnValue([payload]);
    return createIncomingShareAdapter(() => "List.csv").readContent();
  }

  test("a web page is passed on as its URL", () => {
    expect(readPayload({ shareType: "url", value: "https://a.example", mimeType: "text/html" })).toEqual({
      texts: ["https://a.example"],
      files: [],
    });
  });

  test("a text file from Android is a file", () => {
    expect(readPayload({ shareType: "text", value: "content://files/7", mimeType: "text/csv" })).toEqual({
      texts: [],
      files: [{ uri: "content://files/7", name: "List.csv", mimeType: "text/csv", sizeBytes: 12 }],
    });
  });
});

describe("the Android widget, through the library", () => {
  const drawWidgetById = jest.fn();

  // The library reads its native module when it loads, so the adapters are required after this.
  beforeAll(() => {
    jest.replaceProperty(Platform, "OS", "android");
    NativeModules.AndroidWidget = { getWidgetInfo: async () => [{ widgetId: 1 }], drawWidgetById };
  });

  async function showTodaysTask() {
    const { createAndroidWidgetAdapter } = require("../../src/platform/system/createAndroidWidgetAdapter");
    const device = await createTestDevice();
    await device.add("task", { title: "Milk", dueDate: TODAY });
    const scheduleWidgetUpdate = jest.fn();
    await createAndroidWidgetAdapter({ scheduleWidgetUpdate }).showDays(await getWidgetDays(device));
    return scheduleWidgetUpdate;
  }

  test("a light and a dark layout are drawn", async () => {
    await showTodaysTask();

    const [{ light, dark }] = drawWidgetById.mock.lastCall;
    expect([light, dark].map((tree) => JSON.stringify(tree).includes('"text":"Milk"'))).toEqual([true, true]);
  });

  test("the next update is scheduled for midnight", async () => {
    expect(await showTodaysTask()).toHaveBeenCalledWith(
      "TodayWidget",
      new Date("2027-01-14T00:00").getTime(),
    );
  });

  test("a tap on a checkbox reaches the task as a toggle", async () => {
    const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
    const handleTask = jest.fn();
    require("../../src/platform/system/registerWidgetTask.android").registerWidgetTask(handleTask);
    const toggle = { actionId: "widget/1/1", taskId: "1", isDone: true };

    const runTask = registerHeadlessTask.mock.lastCall[1]();
    await runTask({
      widgetAction: "WIDGET_CLICK",
      clickAction: "TOGGLE_TASK",
      clickActionData: JSON.stringify(toggle),
    });

    expect(handleTask).toHaveBeenCalledWith([{ ...toggle, tappedAtMs: expect.any(Number) }]);
  });
});
