import { createContext, type ReactElement, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { FieldError } from "../inputs/FieldError";

/** The current toast, when it reports an error. */
export const ErrorToastContext = createContext<{ message: string } | null>(null);

/** Repeats an error toast that appears while the sheet is open, because the sheet covers toasts. */
export function SheetError(): ReactElement | null {
  const toast = useContext(ErrorToastContext);
  const [initialToast] = useState(toast);
  if (toast === null || toast === initialToast) return null;
  return (
    <View style={styles.container}>
      <FieldError message={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
