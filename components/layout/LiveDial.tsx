import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import face from '@/assets/dial/face.webp';
import hourHand from '@/assets/dial/hour.webp';
import minuteHand from '@/assets/dial/minute.webp';
import secondHand from '@/assets/dial/second.webp';
import { MINUTE, SECOND } from '@/domain/time/durations';
import { useNow } from '@/hooks/core/useNow';
import { useReducedMotion } from '@/hooks/theme/useReducedMotion';

function Layer({ source, turns }: { source: number; turns: number }) {
  return (
    <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${turns * 360}deg` }] }]}>
      <Image
        source={source}
        accessibilityLabel=""
        priority="low"
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** Analogue clock showing the device time. The second hand is hidden under reduced motion. */
export function LiveDial({ size, style }: { size: number; style?: StyleProp<ViewStyle> }) {
  const isMotionReduced = useReducedMotion();
  const now = useNow(isMotionReduced ? MINUTE : SECOND);
  const minutes = now.getMinutes() / 60;
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <Layer source={face} turns={0} />
      <Layer source={hourHand} turns={(now.getHours() + minutes) / 12} />
      <Layer source={minuteHand} turns={minutes} />
      {!isMotionReduced && <Layer source={secondHand} turns={now.getSeconds() / 60} />}
    </View>
  );
}
