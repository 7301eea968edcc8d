import { Image, type ImageProps } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { motion } from '@/constants/effects';
import { resolvePhotoUrl } from '@/hooks/core/resolvePhotoUrl';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useReducedMotion } from '@/hooks/theme/useReducedMotion';
import { Icon } from './Icon';

interface Props extends Pick<ImageProps, 'contentFit' | 'priority'> {
  url: string | null;
  /** Pass an empty string for a decorative photo. */
  alt: string;
  /** Disables the fade-in transition. */
  instant?: boolean;
  style: StyleProp<ViewStyle>;
}

export function Photo({ url, alt, instant, contentFit = 'cover', priority, style }: Props) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.frame, style]}>
      {url ? (
        <Image
          source={resolvePhotoUrl(url)}
          accessibilityLabel={alt}
          contentFit={contentFit}
          priority={priority}
          recyclingKey={url}
          draggable={false}
          transition={isMotionReduced || instant ? 0 : motion.quick}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="watch-outline" size={28} color="muted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.skeleton,
  },
}));
