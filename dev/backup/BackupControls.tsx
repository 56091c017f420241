import type { ControlProps } from "../controls/controlProps";

export function BackupControls(_props: ControlProps): null {
  return null;
}
