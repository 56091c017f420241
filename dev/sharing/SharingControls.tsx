import type { ControlProps } from "../controls/controlProps";

export function SharingControls(_props: ControlProps): null {
  return null;
}
