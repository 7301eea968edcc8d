import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/metrics';
import type { Conversation } from '@/domain/chat/types';
import type { AppError } from '@/domain/errors/AppError';
import { useComposer } from '@/hooks/chat/useComposer';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { FieldError, useFieldStyles } from '../ui/FieldLayout';
import { IconButton } from '../ui/IconButton';
import { Input, type InputHandle } from '../ui/Input';
import { Notice, OfflineNotice } from '../ui/Notice';
import { Row, Stack } from '../ui/Stack';
import { getComposerInputProps } from './getComposerInputProps';

interface Props {
  conversation: Conversation;
  userId: string;
  /** Disables the composer and is shown as the reason. */
  contactError: AppError | null;
}

export function Composer({ conversation, userId, contactError }: Props) {
  const t = useT();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [hasFocus, setHasFocus] = useState(false);
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const { draft, error, canSend, changeDraft, sendDraft } = useComposer(conversation, userId);
  const platformProps = getComposerInputProps(sendDraft);
  const isDisabled = contactError !== null;
  const inputRef = useRef<InputHandle>(null);

  // Sending disables the button, which must not keep the focus.
  function sendAndFocusInput() {
    sendDraft();
    inputRef.current?.focus();
  }

  return (
    <Stack gap="sm" style={[styles.bar, { paddingBottom }]}>
      {contactError ? (
        <Notice icon="ban-outline" message={t(contactError.code)} />
      ) : (
        <OfflineNotice />
      )}
      <FieldError message={error && t(error.code, error.values)} />
      <Row align="flex-end">
        <View
          style={[styles.field, hasFocus && fieldStyles.focused, isDisabled && styles.disabled]}
        >
          <Input
            {...platformProps}
            ref={inputRef}
            testID="message-input"
            label={t('chat.message')}
            placeholder={t('chat.message')}
            multiline
            editable={!isDisabled}
            aria-disabled={isDisabled}
            value={draft}
            onChangeText={changeDraft}
            onFocus={() => setHasFocus(true)}
            onBlur={() => setHasFocus(false)}
            style={[styles.input, platformProps.style]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('chat.send')}
          color="onSolid"
          fill="solid"
          disabled={isDisabled || !canSend}
          onPress={sendAndFocusInput}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: space.sm,
    paddingHorizontal: space.ms,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  disabled: { opacity: 0.45 },
  input: { maxHeight: 132, paddingTop: space.ms, paddingBottom: space.ms },
}));
