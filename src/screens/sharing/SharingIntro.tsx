import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyMessage } from "../../components/states/EmptyMessage";
import { spacing } from "../../theme";

type Props = { title: string; message: string };

/** Sits higher than an empty state, to leave room for the form under it. */
export function SharingIntro({ title, message }: Props): ReactElement {
  return (
    <View style={styles.intro}>
      <EmptyMessage illustration="people" title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ intro: { marginTop: -spacing.xxxl - spacing.lg } });
