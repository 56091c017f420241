import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "../../components/base/Icon";
import { createThemedStyles, radii } from "../../theme";

const THUMBNAIL_WIDTH = 40;

/** Sharp on a display with three pixels per point. */
export const THUMBNAIL_PIXEL_WIDTH = THUMBNAIL_WIDTH * 3;

type Props = { icon: IconName; uri?: string; onError?: () => void };

/** Shows the image at `uri`, or else `icon`. */
export function Thumbnail({ icon, uri, onError }: Props): ReactElement {
  return (
    <View aria-hidden style={useStyles().frame}>
      {uri === undefined ? (
        <Icon name={icon} color="textSecondary" />
      ) : (
        <Image source={{ uri }} resizeMethod="resize" onError={onError} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: THUMBNAIL_WIDTH,
    height: 50,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.checkbox,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
