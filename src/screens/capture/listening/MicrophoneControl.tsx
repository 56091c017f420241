import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Icon } from "../../../components/base/Icon";
import { Text } from "../../../components/base/Text";
import { Touchable } from "../../../components/base/Touchable";
import { useCaptureLauncher } from "../../../hooks/capture/useCaptureLauncher";
import type { DictationState } from "../../../hooks/capture/useDictation";
import { createThemedStyles, radii, shadows, spacing } from "../../../theme";

const BUTTON_SIZE = 84;

type RingProps = { level: SharedValue<number>; restScale: number; opacity: number };

function LevelRing({ level, restScale, opacity }: RingProps): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: restScale + level.get() * (restScale - 1) * 0.7 }],
  }));
  return <Animated.View style={[useStyles().ring, { opacity }, scaleStyle]} />;
}

function getCaption({ dictation }: DictationState): string {
  if (dictation === null) return "Tap to start";
  if (dictation.isStopping) return "Finishing…";
  return dictation.trigger === "hold" ? "Let go when you’re done" : "Tap when you’re done";
}

export function MicrophoneControl(props: DictationState): ReactElement {
  const { dictation, level, stop } = props;
  const styles = useStyles();
  const { startDictation, releaseHold } = useCaptureLauncher();

  function toggleRecording(): void {
    if (dictation === null) startDictation("tap");
    else if (dictation.trigger === "hold") releaseHold();
    else stop();
  }

  return (
    <View style={styles.container}>
      <View style={styles.rings}>
        {dictation && <LevelRing level={level} restScale={1.45} opacity={0.2} />}
        {dictation && <LevelRing level={level} restScale={1.2} opacity={0.35} />}
        <Touchable
          label={dictation ? "Stop dictating" : "Start dictating"}
          onPress={toggleRecording}
          style={styles.button}
        >
          <Icon name={dictation?.trigger === "tap" ? "stop" : "mic"} size={34} color="addButtonForeground" />
        </Touchable>
      </View>
      <Text variant="detail" color="textSecondary" style={styles.caption}>
        {getCaption(props)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const circle = {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.addButtonBackground,
  };
  return {
    container: { alignItems: "center", paddingBottom: spacing.sm },
    rings: { height: 152, alignItems: "center", justifyContent: "center" },
    ring: { ...circle, position: "absolute" },
    button: { ...circle, alignItems: "center", justifyContent: "center", boxShadow: shadows.raised },
    caption: { textAlign: "center", userSelect: "none" },
  };
});
