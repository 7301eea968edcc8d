import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/constants/effects';
import { useLayout } from '@/hooks/theme/useLayout';
import { Photo } from '../ui/Photo';

const MAX_ZOOM = 5;
const SWIPE_DISTANCE = 60;

interface Props {
  url: string | null;
  alt: string;
  zoom: number;
  onZoom(zoom: number): void;
  onDoubleTap(): void;
  onSwipe(offset: number): void;
}

export function ZoomablePhoto({ url, alt, zoom, onZoom, onDoubleTap, onSwipe }: Props) {
  const { width, height } = useLayout();
  const scale = useSharedValue(zoom);
  // Pan offset as a fraction (-1 to 1) of the zoomed photo's overflow.
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  useEffect(() => scale.set(withTiming(zoom, { duration: motion.quick })), [scale, zoom]);

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM)),
      onDeactivate: () => scheduleOnRN(onZoom, scale.get()),
    }),
    usePanGesture({
      maxPointers: 1,
      onUpdate: ({ changeX, changeY }) => {
        const overflow = (scale.get() - 1) / 2;
        if (overflow === 0) return;
        x.set(clamp(x.get() + changeX / (overflow * width), -1, 1));
        y.set(clamp(y.get() + changeY / (overflow * height), -1, 1));
      },
      onDeactivate: ({ translationX }) => {
        if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
          scheduleOnRN(onSwipe, -Math.sign(translationX));
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 12,
      onActivate: () => scheduleOnRN(onDoubleTap),
    }),
  );

  const transformStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: x.get() * overflow * width },
        { translateY: y.get() * overflow * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.photo, transformStyle]}>
          <Photo url={url} alt={alt} contentFit="contain" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: 'transparent' },
});
