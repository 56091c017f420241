import { type ReactElement, useState } from "react";
import { type AccessibilityActionEvent, Platform } from "react-native";

import type { EntityReference } from "../../types/entities";
import { Touchable, type TouchableProps } from "../base/Touchable";
import { ActionSheet, type MenuAction } from "../overlays/ActionSheet";

type Props = TouchableProps & {
  menuTitle: string;
  /** What keyboard shortcuts act on while this item is selected. */
  entity?: EntityReference;
  /** Offered on a long press, on a secondary click and to screen readers. */
  actions: MenuAction[];
};

/** The pressable part of a row or a card: it has a menu, and the arrow keys can reach it. */
export function ItemTouchable({ menuTitle, entity, actions, ...props }: Props): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = actions.length > 0 ? () => setIsMenuOpen(true) : undefined;
  // react-native-web renders these as data attributes, by which the keyboard finds items.
  const webProps = Platform.OS === "web" && { dataSet: { item: "", ...entity } };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find((action) => action.label === nativeEvent.actionName)?.onPress();
  }

  return (
    <>
      <Touchable
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onLongPress={openMenu}
        onSecondaryClick={openMenu}
        hoverStyle={null}
        {...webProps}
        {...props}
      />
      {isMenuOpen && <ActionSheet title={menuTitle} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
