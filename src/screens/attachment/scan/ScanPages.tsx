import { type ReactElement, useRef } from "react";
import { ActivityIndicator, Image, ScrollView, View } from "react-native";

import { Icon } from "../../../components/base/Icon";
import { Text } from "../../../components/base/Text";
import { Touchable } from "../../../components/base/Touchable";
import { createThemedStyles, radii, sizes, spacing, useTheme } from "../../../theme";
import type { PageImage } from "../../../types/adapters/attachments";

type Props = { pages: PageImage[]; isPreparing: boolean; onRemove: (page: PageImage) => void };

/** A strip of thumbnails that keeps the newest page in view. */
export function ScanPages({ pages, isPreparing, onRemove }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const stripRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      horizontal
      ref={stripRef}
      style={styles.strip}
      contentContainerStyle={styles.pages}
      onContentSizeChange={() => stripRef.current?.scrollToEnd()}
    >
      {pages.map((page, index) => (
        <View key={page.uri} style={styles.page}>
          <Image aria-hidden source={{ uri: page.uri }} resizeMethod="resize" style={styles.thumbnail} />
          <Text variant="detail" color="textSecondary">
            Page {index + 1}
          </Text>
          <Touchable label={`Remove page ${index + 1}`} onPress={() => onRemove(page)} style={styles.remove}>
            <View style={styles.removeBadge}>
              <Icon name="close" size={15} color="buttonForeground" />
            </View>
          </Touchable>
        </View>
      ))}
      {isPreparing && (
        <View style={styles.page}>
          <ActivityIndicator aria-label="Adding pages" color={colors.primary} style={styles.thumbnail} />
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -spacing.screen },
  pages: { paddingHorizontal: spacing.screen },
  page: { alignItems: "center", gap: 6, paddingTop: spacing.md, paddingRight: spacing.lg },
  thumbnail: {
    width: 100,
    height: 136,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  remove: {
    position: "absolute",
    top: -spacing.xs,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.buttonBackground },
}));
