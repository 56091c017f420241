import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Thumbnail } from "./Thumbnail";
import { IconButton } from "../../components/base/IconButton";
import { ProgressBar } from "../../components/base/ProgressBar";
import { Text } from "../../components/base/Text";
import { spacing } from "../../theme";
import type { PendingAttachment } from "../../types/attachments";

type Props = { entry: PendingAttachment; onCancel: () => void };

export function PendingRow({ entry: { fileName, statusText, progress }, onCancel }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Thumbnail icon="hourglass-outline" />
      <View style={styles.texts}>
        <Text numberOfLines={1}>{fileName}</Text>
        <Text aria-live="polite" variant="detail" color="textSecondary" style={styles.status}>
          {statusText}
        </Text>
        <ProgressBar label={`Attaching ${fileName}`} percent={Math.round(progress * 100)} />
      </View>
      <IconButton label={`Cancel attaching ${fileName}`} icon="close" variant="plain" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 14, paddingRight: 2, paddingVertical: 9 },
  texts: { flex: 1, marginLeft: spacing.md },
  status: { marginBottom: spacing.xs },
});
