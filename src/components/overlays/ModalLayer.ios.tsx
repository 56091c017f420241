import { type ReactElement, useEffect, useEffectEvent } from "react";
import { FullWindowOverlay } from "react-native-screens";

import type { ModalLayerProps } from "./ModalLayer";

/**
 * A Modal presents a view controller, which cancels a held touch and cannot be replaced by another
 * modal or a system picker in the same frame. A window overlay has neither limit.
 */
export function ModalLayer({ onShow, children }: ModalLayerProps): ReactElement {
  const handleShow = useEffectEvent(onShow);
  useEffect(() => handleShow(), []);
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
}
