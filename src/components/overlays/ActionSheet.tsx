import { type ReactElement, useState } from "react";

import { Sheet } from "./Sheet";
import { useIsWide } from "../../theme";
import type { IconName } from "../base/Icon";
import { getMenuAnchor } from "../base/menuAnchor";
import { Card } from "../layout/Card";
import { MenuItem } from "../menus/MenuItem";
import { Popover } from "../menus/Popover";
import { PropertyRow } from "../rows/PropertyRow";

export type MenuAction = { label: string; icon: IconName; isDestructive?: boolean; onPress: () => void };

type Props = { title: string; actions: MenuAction[]; onClose: () => void };

/** A menu: a sheet on a phone, and on a large screen a popover beside the press that opened it. */
export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  const isWide = useIsWide();
  const [anchor] = useState(getMenuAnchor);
  const Row = isWide ? MenuItem : PropertyRow;
  const rows = actions.map(({ label, icon, isDestructive, onPress }) => (
    <Row
      key={label}
      label={label}
      icon={icon}
      isDestructive={isDestructive}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  ));
  return isWide ? (
    <Popover label={title} anchor={anchor} onClose={onClose}>
      {rows}
    </Popover>
  ) : (
    <Sheet title={title} onClose={onClose}>
      <Card>{rows}</Card>
    </Sheet>
  );
}
