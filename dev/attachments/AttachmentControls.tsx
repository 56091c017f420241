import type { ControlProps } from "../controls/controlProps";

export function AttachmentControls(_props: ControlProps): null {
  return null;
}
