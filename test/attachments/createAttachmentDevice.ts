import { createTestDevice } from "../support/createTestDevice";

/** A device with one task, and shortcuts for attaching to it. */
export async function createAttachmentDevice() {
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Pay the deposit" });
  const owner = { ownerType: "task" as const, ownerId: taskId };
  const { storage, documents, pickResults } = device.adapters.attachments;
  return {
    ...device,
    taskId,
    owner,
    storage,
    documents,
    /** Attaches a file and returns its row. */
    async attach(...source: Parameters<typeof storage.addSource>) {
      await device.runtime.attachments.attachFile(owner, storage.addSource(...source));
      return (await device.getAll("attachment")).slice(-1)[0];
    },
    async scan(pageTexts: string[]) {
      const sources = pageTexts.map((text) => storage.addSource("page.jpg", text));
      const images = await Promise.all(sources.map(({ uri }) => documents.preparePage(uri)));
      return device.runtime.attachments.attachScan(owner, "Lease", images);
    },
    /** The next picker returns these files, given as content by name. */
    setNextPick(contentByName: Record<string, string | Uint8Array>) {
      const files = Object.entries(contentByName).map(([name, content]) => storage.addSource(name, content));
      pickResults.push({ status: "picked", files });
    },
  };
}

export type AttachmentDevice = Awaited<ReturnType<typeof createAttachmentDevice>>;

/** Makes the next call of `target[methodName]` wait. `started` resolves when it is made. */
export function pauseNextCall<Name extends string>(
  target: Record<Name, (...parameters: never[]) => Promise<unknown>>,
  methodName: Name,
) {
  const original = target[methodName];
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const started = new Promise<void>((resolve) => {
    target[methodName] = async (...parameters) => {
      target[methodName] = original;
      resolve();
      await resumed;
      return original(...parameters);
    };
  });
  return { started, resume };
}
