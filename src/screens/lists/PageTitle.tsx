import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { sizes, spacing, typography } from "../../theme";
import type { ListKind } from "../../types/entities";

const PAGES = [
  { kind: "list", name: "Lists" },
  { kind: "project", name: "Projects" },
] as const;

/** Below this width both words fit beside the header's buttons only in a smaller size. */
const FULL_SIZE_MIN_WIDTH = 360;

/** "Lists Projects": the current page's word is the heading, and the other opens its page. */
export function PageTitle({ kind }: { kind: ListKind }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < FULL_SIZE_MIN_WIDTH;
  const textStyle = [styles.word, isNarrow && styles.narrowWord];
  return (
    <View style={styles.title}>
      {PAGES.map((page) =>
        page.kind === kind ? (
          <Text key={page.kind} role="heading" variant="display" style={textStyle}>
            {page.name}
          </Text>
        ) : (
          <Touchable
            key={page.kind}
            label={`Show ${page.name}`}
            onPress={() => navigation.navigate("Tabs", { screen: page.name })}
            style={styles.link}
          >
            <Text variant="display" color="controlBorder" style={textStyle}>
              {page.name}
            </Text>
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.lg },
  link: { minHeight: sizes.touchTarget, justifyContent: "center" },
  word: { paddingTop: spacing.xs },
  narrowWord: typography.title,
});
