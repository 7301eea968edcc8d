import { Platform, Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { type TextVariant, typography } from '@/constants/typography';
import { useRightToLeft } from '@/hooks/language/useLanguage';
import { useColors } from '@/hooks/theme/useColors';
import { getDirectionMark, getNaturalAlignment } from './resolveTextDirection';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** `natural` aligns by the text's own direction. Use it for user-written paragraphs. */
  align?: 'start' | 'center' | 'end' | 'natural';
  /**
   * Use `auto` for user-written text and `ltr` for references and ranges. Alignment still follows
   * the screen direction.
   */
  direction?: 'screen' | 'auto' | 'ltr';
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  direction = 'screen',
  style,
  children,
  ...props
}: Props) {
  const colors = useColors();
  const isHebrew = useRightToLeft();
  // Native platforms swap `left` and `right` automatically in RTL.
  const [start, end] =
    isHebrew && Platform.OS === 'web' ? (['right', 'left'] as const) : (['left', 'right'] as const);
  const screenDirection = isHebrew ? 'rtl' : 'ltr';
  const directions = { screen: screenDirection, ltr: 'ltr', auto: undefined } as const;
  const writingDirection = directions[direction];
  const alignment =
    align === 'natural' && Platform.OS !== 'web'
      ? getNaturalAlignment(children, screenDirection)
      : align;
  const directionMark =
    writingDirection && Platform.OS === 'android'
      ? getDirectionMark(children, screenDirection, writingDirection)
      : null;
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      {...props}
      style={[
        typography[variant],
        {
          color: colors[color],
          textAlign: ({ start, end, center: 'center', natural: undefined } as const)[alignment],
          writingDirection,
        },
        isHebrew && { letterSpacing: 0 },
        style,
      ]}
    >
      {directionMark}
      {children}
    </NativeText>
  );
}
