import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/effects';
import { maxWidth, radius, space } from '@/constants/metrics';
import { SECOND } from '@/domain/time/durations';
import { useT } from '@/hooks/language/useLanguage';
import { showToast, useToast } from '@/hooks/shell/useToast';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useKeyboardHeight } from '@/hooks/theme/useKeyboardHeight';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

const KINDS = {
  success: { icon: 'checkmark-circle', color: 'mint', durationMs: 3 * SECOND },
  error: { icon: 'alert-circle', color: 'accentOnInk', durationMs: 8 * SECOND },
  notice: { icon: 'notifications', color: 'accentOnInk', durationMs: 5 * SECOND },
} as const;

/** Clears the height of the dock and of `ActionBar`. */
const BOTTOM_OFFSET = 92;

const hideToast = () => showToast(null);

export function ToastHost() {
  const t = useT();
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + useKeyboardHeight() + BOTTOM_OFFSET;
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && (
        <View style={styles.toast}>
          <Tappable
            label={null}
            testID="toast"
            style={styles.content}
            onPress={() => {
              hideToast();
              toast.onPress?.();
            }}
          >
            <Icon name={KINDS[toast.kind].icon} color={KINDS[toast.kind].color} />
            <View style={styles.textBlock}>
              {toast.title ? (
                <Text variant="label" color="onInk">
                  {toast.title}
                </Text>
              ) : null}
              <Text variant="small" color="onInk" numberOfLines={4}>
                {toast.message}
              </Text>
            </View>
          </Tappable>
          {toast.onPress && (
            <IconButton
              icon="close"
              color="softOnInk"
              label={t('common.dismissNotice')}
              onPress={hideToast}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: maxWidth.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.tileOnInk,
    backgroundColor: colors.ink,
    boxShadow: shadows.capsule,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.md,
  },
  textBlock: { flex: 1 },
}));
