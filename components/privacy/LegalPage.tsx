import type { ReactNode } from 'react';
import { useT } from '@/hooks/language/useLanguage';
import type { MessageKey } from '@/locales/types';
import { Screen } from '../layout/Screen';
import { SettingsSection } from '../settings/SettingsSection';
import { SupportRow } from '../settings/SupportRow';
import { Heading } from '../ui/Heading';
import { Panel, PanelList } from '../ui/Panel';
import { POLICY_VALUES } from './policyValues';

interface Props {
  title: MessageKey;
  heading: MessageKey;
  lead: MessageKey;
  sections: { title: MessageKey; body: MessageKey }[];
  children?: ReactNode;
}

export function LegalPage({ title, heading, lead, sections, children }: Props) {
  const t = useT();
  return (
    <Screen title={t(title)} width="form">
      <Heading title={t(heading)} lead={t(lead)} />
      <Panel gap="lg">
        {sections.map((section) => (
          <Heading
            key={section.title}
            variant="lead"
            title={t(section.title)}
            lead={t(section.body, POLICY_VALUES)}
          />
        ))}
      </Panel>
      {children}
      <SettingsSection title={t('privacy.questions')}>
        <PanelList>
          <SupportRow />
        </PanelList>
      </SettingsSection>
    </Screen>
  );
}
