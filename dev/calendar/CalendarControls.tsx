import type { ControlProps } from "../controls/controlProps";

export function CalendarControls(_props: ControlProps): null {
  return null;
}
