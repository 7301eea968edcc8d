import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findScamSigns } from '@/domain/chat/scamSigns';
import { useT } from '@/hooks/language/useLanguage';
import { Notice } from '../ui/Notice';
import { BUBBLE_MAX_WIDTH } from './MessageBubble';

/** Shown to the recipient of `text` if it contains a request that is typical of a scam. */
export const ScamWarning = memo(function ScamWarning({ text }: { text: string }) {
  const t = useT();
  const warnings = findScamSigns(text).map((sign) => t(`chat.scam.${sign}`));
  if (warnings.length === 0) return null;
  return (
    <View testID="scam-warning" style={styles.warning}>
      <Notice tone="warning" icon="shield-outline" message={warnings.join(' ')} />
    </View>
  );
});

const styles = StyleSheet.create({ warning: { width: BUBBLE_MAX_WIDTH } });
