import type { ReactElement } from "react";

import { useAddButtonProps } from "./useAddButtonProps";
import { Icon } from "../../components/base/Icon";
import { Touchable } from "../../components/base/Touchable";
import { createThemedStyles, radii, shadows } from "../../theme";

export const ADD_BUTTON_SIZE = 62;

export function AddButton(): ReactElement {
  return (
    <Touchable {...useAddButtonProps()} style={useStyles().button}>
      <Icon name="add" size={32} color="addButtonForeground" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.addButtonBackground,
    boxShadow: shadows.raised,
    userSelect: "none",
  },
}));
