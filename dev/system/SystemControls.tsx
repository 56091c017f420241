import type { ControlProps } from "../controls/controlProps";

export function SystemControls(_props: ControlProps): null {
  return null;
}
