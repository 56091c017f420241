import type { Simulator } from "../simulator";

export type ControlProps = { simulator: Simulator; closePanel: () => void };
