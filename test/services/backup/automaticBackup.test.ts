import { restoreBackup } from "../../backup/backupTestSupport";
import { createTestAdapters } from "../../support/createTestAdapters";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";

const DAY_MINUTES = 24 * 60;

async function createEnabledDevice(adapters = createTestAdapters()) {
  const device = await createTestDevice(adapters);
  await device.add("task", { title: "Buy milk" });
  await device.runtime.backup.automatic.enable();
  return device;
}

async function runDays({ adapters, runtime }: TestDevice, dayCount: number) {
  for (let count = 0; count < dayCount; count += 1) {
    adapters.clock.advanceMinutes(DAY_MINUTES);
    await runtime.backup.automatic.backUpIfDue();
  }
}

function getFiles(device: TestDevice) {
  return device.adapters.backup.destination.getState().files;
}

/** The day of the month of each backup. */
function getDays(device: TestDevice) {
  return getFiles(device).map(({ fileName }) => Number(fileName.split("-")[3]));
}

afterEach(() => jest.useRealTimers());

test("nothing is written until it is turned on", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Buy milk" });

  await runDays(device, 1);

  expect(getFiles(device)).toEqual([]);
});

test("turning it on writes a backup that restores", async () => {
  const [{ bytes }] = getFiles(await createEnabledDevice());
  const target = await createTestDevice();

  await restoreBackup(target, bytes);

  expect(await target.getAll("task")).toMatchObject([{ title: "Buy milk" }]);
});

test("a second check on the same day writes nothing", async () => {
  const device = await createEnabledDevice();
  const files = getFiles(device);

  await device.runtime.backup.automatic.backUpIfDue();

  expect(getFiles(device)).toBe(files);
});

test("it writes daily and keeps the last seven", async () => {
  const device = await createEnabledDevice();

  await runDays(device, 9);

  expect(getDays(device)).toEqual([16, 17, 18, 19, 20, 21, 22]);
});

test("backing up again today displaces no earlier day", async () => {
  const device = await createEnabledDevice();
  await runDays(device, 6);

  await device.runtime.backup.automatic.backUpNow();

  expect(getDays(device)).toEqual([13, 14, 15, 16, 17, 18, 19]);
});

test("a new, empty install writes nothing and displaces nothing", async () => {
  const device = await createEnabledDevice();
  await runDays(device, 6);
  const files = getFiles(device);
  const newInstall = await createTestDevice({ ...createTestAdapters(), backup: device.adapters.backup });

  await newInstall.runtime.backup.automatic.enable();
  await runDays(newInstall, 8);

  expect(getFiles(device)).toEqual(files);
});

test("a new install with data of its own deletes none of the earlier backups", async () => {
  const device = await createEnabledDevice();
  const files = getFiles(device);

  await runDays(await createEnabledDevice({ ...createTestAdapters(), backup: device.adapters.backup }), 8);

  expect(getFiles(device)).toEqual(expect.arrayContaining(files));
});

test.each([
  [{ isConnected: false }, "iCloud Drive is off"],
  [{ isFull: true }, "Check your free storage"],
])("with %j it says why it failed and keeps the earlier backups", async (state, expectedMessage) => {
  const device = await createEnabledDevice();
  await runDays(device, 6);
  device.adapters.backup.destination.setState(state);

  await runDays(device, 1);

  expect((await device.runtime.backup.automatic.getSettings()).failureMessage).toContain(expectedMessage);
  expect(getFiles(device)).toHaveLength(7);
});

test("the next success clears a failure", async () => {
  const device = await createEnabledDevice();
  device.adapters.backup.destination.setState({ isConnected: false });
  await runDays(device, 1);
  device.adapters.backup.destination.setState({ isConnected: true });

  await device.runtime.backup.automatic.backUpIfDue();

  expect((await device.runtime.backup.automatic.getSettings()).failureMessage).toBeNull();
});

test("canceling the directory picker leaves it off", async () => {
  const adapters = createTestAdapters();
  adapters.backup.destination.connect = async () => null;

  const device = await createEnabledDevice(adapters);

  expect((await device.runtime.backup.automatic.getSettings()).isEnabled).toBe(false);
});

test("a launch on the next day backs up shortly after the start", async () => {
  const device = await createEnabledDevice();
  device.runtime.stop();
  device.adapters.clock.advanceMinutes(DAY_MINUTES);
  jest.useFakeTimers();

  await createTestDevice(device.adapters);
  await jest.advanceTimersByTimeAsync(11_000);

  expect(getDays(device)).toEqual([13, 14]);
});

test("an app that stays open backs up on the next day", async () => {
  jest.useFakeTimers();
  const device = await createEnabledDevice();

  device.adapters.clock.advanceMinutes(DAY_MINUTES);
  await jest.advanceTimersByTimeAsync(61 * 60_000);

  expect(getDays(device)).toEqual([13, 14]);
});
