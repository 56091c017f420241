import { type ReactElement, useState } from "react";

import { IconButton } from "../../components/base/IconButton";
import { ActionSheet, type MenuAction } from "../../components/overlays/ActionSheet";

type Props = { label: string; title: string; actions: MenuAction[] };

/** A header button that opens a menu of `actions`. */
export function OptionsButton({ label, title, actions }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon="ellipsis-horizontal" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
