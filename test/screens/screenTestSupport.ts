import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { createSimulatedDestination } from "../../dev/backup/simulatedDestination";
import { createAttachmentDevice } from "../attachments/createAttachmentDevice";
import { createTestAdapters } from "../support/createTestAdapters";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";

export const IS_IOS = Platform.OS === "ios";

/** A device with the capabilities of the preset's platform. */
export function createPhone() {
  const adapters = createTestAdapters();
  if (!IS_IOS) {
    Object.assign(adapters.calendar, { reminderStore: null });
    adapters.backup.destination = createSimulatedDestination("directory");
  }
  return createTestDevice(adapters);
}

/** A device with the note Camping, which has the attachment Map.jpg. `path` links to the note. */
export async function createDeviceWithNoteAttachment() {
  const device = await createAttachmentDevice();
  const noteId = await device.add("note", { title: "Camping" });
  const source = device.storage.addSource("Map.jpg", "pixels");
  await device.runtime.attachments.attachFile({ ownerType: "note", ownerId: noteId }, source);
  return { device, path: `note/${noteId}` };
}

/** Makes every later write to the database fail. */
export function makeDatabaseReadOnly({ runtime, adapters }: TestDevice) {
  return act(() => runtime.database.read(() => adapters.connection.runScript("PRAGMA query_only = ON")));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

/** Testing Library does not know the role of Android's switch, so this uses its label. */
export async function setSwitch(label: string, isOn: boolean) {
  fireEvent(await screen.findByLabelText(label), "valueChange", isOn);
}

/** Chooses a value in the open system date picker. */
export function pickDate(localDateTime: string) {
  act(() => screen.UNSAFE_getByType("DateTimePicker").props.onValueChange({}, new Date(localDateTime)));
}

/** Delivers `url` to the running app, as a tap on a widget does. */
export function openUrl(url: string) {
  const { calls, results } = jest.mocked(Linking.addEventListener).mock;
  const activeCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  return act(async () => activeCalls.forEach(([, listener]) => listener({ url })));
}
