import type { MenuAction } from "../../components/overlays/ActionSheet";

export function createDeleteAction(onPress: () => void, label = "Delete"): MenuAction {
  return { label, icon: "trash-outline", isDestructive: true, onPress };
}
