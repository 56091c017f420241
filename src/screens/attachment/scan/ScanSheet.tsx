import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ScanPages } from "./ScanPages";
import { Banner } from "../../../components/base/Banner";
import { Button } from "../../../components/base/Button";
import { Text } from "../../../components/base/Text";
import { TextField } from "../../../components/inputs/TextField";
import { ConfirmSheet } from "../../../components/overlays/ConfirmSheet";
import { Sheet } from "../../../components/overlays/Sheet";
import { useDateFormatter } from "../../../components/useDateFormatter";
import { formatCount } from "../../../domain/text/formatCount";
import { findTextError, optionalTitleSchema } from "../../../domain/text/textFields";
import type { ScanDraft } from "../../../hooks/attachments/useScanDraft";
import { spacing } from "../../../theme";
import type { AttachmentPickers, Picker } from "../../../types/adapters/attachments";

type Props = { draft: ScanDraft; pickers: AttachmentPickers };

/** Reviews the pages of a scan before they become a PDF. */
export function ScanSheet({ draft, pickers }: Props): ReactElement {
  const navigation = useNavigation();
  const { formatParts, today } = useDateFormatter();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { pages, name, error, isPreparing } = draft;
  const defaultName = `Scan ${formatParts(today, { year: "numeric", month: "short", day: "numeric" })}`;
  const nameError = findTextError(optionalTitleSchema, name);
  const hasPages = pages.length > 0 || isPreparing;

  // The browser's back button leaves the screen without closing the sheet first.
  usePreventRemove(hasPages, ({ data }) => setBlockedAction(data.action));

  function discard(): void {
    draft.discard();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function closeConfirmation(): void {
    setIsConfirmingDiscard(false);
    setBlockedAction(null);
  }

  function renderAddButton(
    label: string,
    icon: "scan-outline" | "images-outline",
    picker: Picker,
  ): ReactElement {
    const addPages = (): void => void draft.addPages(picker);
    return (
      <Button
        variant="pill"
        label={label}
        icon={icon}
        disabled={isPreparing}
        onPress={addPages}
        style={styles.addButton}
      />
    );
  }

  if (isConfirmingDiscard || blockedAction) {
    return (
      <ConfirmSheet
        isDestructive
        title="Discard this scan?"
        message="Its pages haven’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep scanning"
        onConfirm={discard}
        onClose={closeConfirmation}
      />
    );
  }

  const saveButton = (
    <Button
      label={pages.length > 0 ? `Save ${formatCount(pages.length, "page")} as PDF` : "Save as PDF"}
      disabled={pages.length === 0 || isPreparing || nameError !== null}
      onPress={() => void draft.save(name.trim() || defaultName)}
    />
  );
  return (
    <Sheet
      title="New scan"
      footer={saveButton}
      onClose={hasPages ? () => setIsConfirmingDiscard(true) : draft.discard}
    >
      {error !== null && <Banner tone="danger" icon="alert-circle-outline" title={error} />}
      <ScanPages pages={pages} isPreparing={isPreparing} onRemove={draft.removePage} />
      <View style={styles.addButtons}>
        {pickers.scanPages && renderAddButton("Add a page", "scan-outline", pickers.scanPages)}
        {renderAddButton("From photos", "images-outline", pickers.pickPhotos)}
      </View>
      <TextField
        label="Name"
        placeholder={defaultName}
        returnKeyType="done"
        value={name}
        error={nameError}
        onChangeText={draft.setName}
      />
      <Text variant="detail" color="textSecondary">
        Text is read on this device, for search.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  addButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  addButtons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginBottom: spacing.xs },
});
