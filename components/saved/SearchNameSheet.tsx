import type { ReactNode } from 'react';
import type { AppError } from '@/domain/errors/AppError';
import { isSearchNameError } from '@/domain/saved/searchName';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ErrorNotice, OfflineNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface Props {
  title: string;
  name: string;
  isBusy: boolean;
  error: AppError | null;
  onChangeName(name: string): void;
  onSubmit(): void;
  onClose(): void;
  children?: ReactNode;
}

export function SearchNameSheet(props: Props) {
  const { title, name, isBusy, error, onChangeName, onSubmit, onClose, children } = props;
  const t = useT();
  const isOnline = useOnline();
  const nameError = error && isSearchNameError(error) ? t(error.code, error.values) : undefined;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          large
          label={t('common.save')}
          busy={isBusy}
          disabled={!isOnline}
          onPress={onSubmit}
        />
      }
    >
      <Field
        label={t('saved.name')}
        value={name}
        error={nameError}
        returnKeyType="done"
        onChangeText={onChangeName}
        onSubmitEditing={() => onSubmit()}
      />
      {children}
      {isOnline && !nameError && <ErrorNotice error={error} />}
      <OfflineNotice />
    </Sheet>
  );
}
