import { LegalPage } from './LegalPage';

const SECTION_KEYS = [
  'role',
  'account',
  'listings',
  'offers',
  'promotion',
  'prices',
  'moderation',
] as const;

export const TermsView = () => (
  <LegalPage
    title="account.terms"
    heading="privacy.terms.title"
    lead="privacy.terms.lead"
    sections={SECTION_KEYS.map((key) => ({
      title: `privacy.terms.${key}.title`,
      body: `privacy.terms.${key}.body`,
    }))}
  />
);
