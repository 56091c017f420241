import { createSharingServer } from "../../src/platform/sharing/createSharingServer";
import type { SharingAdapters } from "../../src/types/adapters/sharing";
import type { LaunchOptions } from "../launchOptions";
import { createSimulatedNetwork, type SimulatedNetwork } from "./simulatedNetwork";

/** Where `npm run dev` starts dev/server.ts. */
const DEV_SERVER_URL = "http://127.0.0.1:8787";

export type DevSharingAdapters = SharingAdapters & { network: SimulatedNetwork };

export function createDevSharingAdapters(
  device: SharingAdapters,
  { sharingUrl }: LaunchOptions,
): DevSharingAdapters {
  const network = createSimulatedNetwork(
    createSharingServer(sharingUrl ?? device.server?.url ?? DEV_SERVER_URL),
  );
  return { ...device, network, server: sharingUrl === "none" ? null : network.server };
}
