import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../components/base/Button";
import { radii, sizes } from "../../theme";

type Props = { isBusy: boolean; disabled?: boolean; onPress: () => void };

/** The main action in the header of a form that creates an item. */
export function SaveButton(props: Props): ReactElement {
  return <Button {...props} label="Save" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
});
