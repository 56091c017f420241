import { drawPage, drawPhoto, toJpegFile } from "./drawPictures";
import { createAttachmentStorage } from "../../src/platform/attachments/createAttachmentStorage";
import type { AttachmentAdapters, Picker } from "../../src/types/adapters/attachments";
import type { LaunchOptions } from "../launchOptions";
import { createObservableState, type ObservableState } from "../standIns/observableState";

const CAMERA_CAPTION = "Simulated camera";

type SimulationState = {
  /** What the next scanned page shows. Its first line is the heading. */
  pageText: string;
  isCameraAllowed: boolean;
  isStorageFull: boolean;
};

export type DevAttachmentAdapters = AttachmentAdapters & { simulation: ObservableState<SimulationState> };

/** Adds a camera that draws its pictures. Recognition, the PDFs and the files are the browser's real ones. */
export function createDevAttachmentAdapters(
  device: AttachmentAdapters,
  options: LaunchOptions,
): DevAttachmentAdapters {
  const simulation = createObservableState<SimulationState>({
    pageText:
      "Deposit receipt\nReceived from Alex and Sam: 1,850.00\nThe balance is due when the lease begins.",
    isCameraAllowed: true,
    isStorageFull: false,
  });
  // Each profile has its own database, whose cleanup would remove the other profile's files.
  const storage = createAttachmentStorage(`attachments-${options.profile}`);

  function createCamera(drawPicture: () => Promise<string>): Picker {
    return async () =>
      simulation.getState().isCameraAllowed
        ? { status: "picked", files: [toJpegFile(await drawPicture(), "Photo.jpg")] }
        : { status: "cameraDenied" };
  }

  return {
    ...device,
    simulation,
    storage: {
      ...storage,
      importFile: async (sourceUri, relativePath) =>
        simulation.getState().isStorageFull ? "storageFull" : storage.importFile(sourceUri, relativePath),
    },
    pickers: {
      ...device.pickers,
      takePhoto: createCamera(() => drawPhoto(CAMERA_CAPTION)),
      scanPages: createCamera(() => drawPage(simulation.getState().pageText, CAMERA_CAPTION)),
    },
  };
}
