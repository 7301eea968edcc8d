import { useMemo } from 'react';
import type { User } from '@/domain/account/types';
import { citiesInOrder } from '@/domain/places/cities';
import { useOnline } from '@/hooks/core/useOnline';
import { useLanguage, useT } from '@/hooks/language/useLanguage';
import { useProfileForm } from '@/hooks/settings/useProfileForm';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ErrorNotice, OfflineNotice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Select } from '../ui/Select';
import { SettingsSection } from './SettingsSection';

export function ProfileSection({ user }: { user: User }) {
  const t = useT();
  const language = useLanguage();
  const isOnline = useOnline();
  const { profile, hasChanges, busy, nameError, requestError, updateProfile, saveProfile } =
    useProfileForm(user);
  const cityOptions = useMemo(
    () => citiesInOrder(language).map((city) => ({ value: city.id, label: city[language] })),
    [language],
  );
  return (
    <SettingsSection title={t('settings.profile')} hint={t('settings.profileHint')}>
      <Panel>
        <Field
          label={t('account.displayName')}
          value={profile.displayName}
          error={nameError && t(nameError.code, nameError.values)}
          autoComplete="nickname"
          returnKeyType="done"
          onChangeText={(displayName) => updateProfile({ displayName })}
          onSubmitEditing={saveProfile}
        />
        <Select
          label={t('settings.city')}
          value={profile.city ?? ''}
          placeholder={t('settings.noCity')}
          options={cityOptions}
          onChange={(city) => updateProfile({ city: city || null })}
        />
        <ErrorNotice error={requestError} />
        {hasChanges && (
          <>
            <OfflineNotice />
            <Button
              label={t('settings.saveProfile')}
              busy={busy}
              disabled={!isOnline}
              onPress={saveProfile}
            />
          </>
        )}
      </Panel>
    </SettingsSection>
  );
}
