import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import { INPUT_FONT_SIZE } from '@/constants/typography';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Button } from './Button';
import { Icon } from './Icon';
import { FieldLayout, type FieldLayoutProps, useFieldStyles } from './FieldLayout';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value extends string> extends FieldLayoutProps {
  /** An empty string means no selection and shows `placeholder`. */
  value: Value | '';
  placeholder: string;
  options: readonly { value: Value; label: string }[];
  onChange(value: Value | ''): void;
  testID?: string;
}

/** Native picker styled as a field: a menu on Android and web, a wheel on iOS. */
export function Select<Value extends string>({
  value,
  placeholder,
  options,
  onChange,
  testID,
  ...labelled
}: Props<Value>) {
  const t = useT();
  const frame = useFieldStyles();
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const isWheelPicker = Platform.OS === 'ios';
  const accessibilityLabel = `${labelled.label}, ${selectedLabel ?? placeholder}`;
  const close = () => setIsActive(false);

  function openWheel() {
    Keyboard.dismiss();
    setIsActive(true);
  }

  const picker = (
    <Picker
      aria-label={labelled.label}
      // The Android picker drops `aria-label`.
      accessibilityLabel={accessibilityLabel}
      prompt={labelled.label}
      testID={testID}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      itemStyle={styles.option}
      {...(!isWheelPicker && {
        style: [styles.option, styles.invisible],
        onFocus: () => setIsActive(true),
        onBlur: close,
      })}
    >
      <Picker.Item value="" label={placeholder} />
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <FieldLayout {...labelled}>
      <View
        style={[
          frame.box,
          styles.box,
          labelled.error ? frame.invalid : null,
          isActive && frame.focused,
        ]}
      >
        <Text
          aria-hidden
          numberOfLines={1}
          color={selectedLabel ? 'text' : 'muted'}
          style={styles.selectedLabel}
        >
          {selectedLabel ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="secondary" />
        {isWheelPicker ? (
          <Tappable
            label={accessibilityLabel}
            onPress={openWheel}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          picker
        )}
      </View>
      {isWheelPicker && isActive && (
        <Sheet
          title={labelled.label}
          onClose={close}
          footer={<Button large label={t('common.done')} onPress={close} />}
        >
          {picker}
        </Sheet>
      )}
    </FieldLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { paddingHorizontal: space.md },
  selectedLabel: { flex: 1, fontSize: INPUT_FONT_SIZE },
  option: { color: colors.text, backgroundColor: colors.panel },
  invisible: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: 0.001,
    fontSize: INPUT_FONT_SIZE,
  },
}));
