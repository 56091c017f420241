import { useEffect } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;
const SWIPE_DISTANCE = 60;
const TAP_SLOP = 12;
/** A drag that starts this near the left edge is the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

export type ZoomOptions = {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** Called with 1 for a swipe to the left and -1 for one to the right, unless the image is zoomed. */
  onSwipe: (step: number) => void;
};

type ZoomGestures = {
  gesture: ComposedGesture;
  transformStyle: AnimatedStyle<ViewStyle>;
  handleLayout: (event: LayoutChangeEvent) => void;
};

/** Pinch or double tap to zoom, and drag to pan. */
export function useZoomGestures({ isZoomed, onZoomChange, onSwipe }: ZoomOptions): ZoomGestures {
  const scale = useSharedValue(1);
  const frame = useSharedValue({ width: 1, height: 1 });
  // The point of the image that scaling keeps in place, from -0.5 to 0.5 of the frame around its center.
  const anchor = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
    else if (scale.get() === 1) scale.set(withTiming(DOUBLE_TAP_SCALE));
  }, [isZoomed, scale]);

  function anchorAt(x: number, y: number): void {
    "worklet";
    if (scale.get() === 1) anchor.set({ x: x / frame.get().width - 0.5, y: y / frame.get().height - 0.5 });
  }

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => anchorAt(focalX, focalY))
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const overflow = scale.get() - 1;
      if (overflow === 0) return;
      anchor.set({
        x: clamp(anchor.get().x - changeX / (frame.get().width * overflow), -0.5, 0.5),
        y: clamp(anchor.get().y - changeY / (frame.get().height * overflow), -0.5, 0.5),
      });
    })
    .onEnd(({ translationX }) => {
      const isSwipe = !isZoomed && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      anchorAt(x, y);
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const transformStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: anchor.get().x * frame.get().width * (1 - scale.get()) },
      { translateY: anchor.get().y * frame.get().height * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    transformStyle,
    handleLayout: ({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height }),
  };
}
