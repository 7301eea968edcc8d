import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { canChangeModel } from '@/domain/listings/lifecycle';
import type { EditableListing } from '@/domain/listings/review';
import { WIZARD_STEPS } from '@/domain/sell/steps';
import { useT } from '@/hooks/language/useLanguage';
import type { OpenedDraft } from '@/hooks/sell/draftStorage';
import { useWizard } from '@/hooks/sell/useWizard';
import { ReviewNotice } from '../listings/ReviewNotice';
import { Heading } from '../ui/Heading';
import { PhotosStep } from './PhotosStep';
import { PriceStep } from './PriceStep';
import { ReviewStep } from './ReviewStep';
import { StepScrollView } from './StepScrollView';
import { WatchStep } from './WatchStep';
import { WizardFooter } from './WizardFooter';
import { WizardHeader } from './WizardHeader';
import { WizardNotices } from './WizardNotices';

interface Props {
  userId: string;
  opened: OpenedDraft;
  /** Null for a new listing. */
  edited: EditableListing | null;
}

export function Wizard({ userId, opened, edited }: Props) {
  const t = useT();
  const wizard = useWizard(userId, opened, edited !== null);
  const { step } = wizard.editor.draft;
  const position = { number: WIZARD_STEPS.indexOf(step) + 1, total: WIZARD_STEPS.length };
  const isModelLocked = edited !== null && !canChangeModel(edited.listing);

  return (
    <GestureHandlerRootView>
      <WizardHeader wizard={wizard} />
      <StepScrollView key={step} invalidField={wizard.steps.invalidField}>
        <Heading
          eyebrow={t('sell.stepNumber', position)}
          title={t(`sell.steps.${step}.title`)}
          lead={t(`sell.steps.${step}.lead`)}
        />
        {edited?.listing.status === 'rejected' && (
          <ReviewNotice listing={edited.listing} review={edited.review} />
        )}
        <WizardNotices wizard={wizard} opened={opened} />
        {step === 'photos' && <PhotosStep wizard={wizard} />}
        {step === 'watch' && <WatchStep wizard={wizard} isModelLocked={isModelLocked} />}
        {step === 'price' && <PriceStep wizard={wizard} />}
        {step === 'review' && <ReviewStep wizard={wizard} />}
      </StepScrollView>
      <WizardFooter wizard={wizard} />
    </GestureHandlerRootView>
  );
}
