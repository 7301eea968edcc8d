import { DeletionSummary } from './DeletionSummary';
import { LegalPage } from './LegalPage';

const SECTION_KEYS = [
  'stored',
  'visibility',
  'photos',
  'providers',
  'retention',
  'choices',
] as const;

export const PrivacyView = () => (
  <LegalPage
    title="account.privacy"
    heading="privacy.policy.title"
    lead="privacy.policy.lead"
    sections={SECTION_KEYS.map((key) => ({
      title: `privacy.policy.${key}.title`,
      body: `privacy.policy.${key}.body`,
    }))}
  >
    <DeletionSummary />
  </LegalPage>
);
