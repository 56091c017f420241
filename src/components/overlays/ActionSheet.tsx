import type { ReactElement } from "react";

import { Sheet } from "./Sheet";
import type { IconName } from "../base/Icon";
import { Card } from "../layout/Card";
import { PropertyRow } from "../rows/PropertyRow";

export type MenuAction = { label: string; icon: IconName; isDestructive?: boolean; onPress: () => void };

type Props = { title: string; actions: MenuAction[]; onClose: () => void };

/** A menu. Choosing an action closes it first. */
export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <PropertyRow
            key={label}
            label={label}
            icon={icon}
            isDestructive={isDestructive}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
