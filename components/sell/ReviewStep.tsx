import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { isolate } from '@/domain/language/bidi';
import { cleanParagraphs } from '@/domain/language/cleanText';
import { PUBLIC_TEXT_FIELDS } from '@/domain/listings/review';
import { listingTitle } from '@/domain/listings/title';
import { formatShekels } from '@/domain/money/formatShekels';
import { parsePrice, parseWatch } from '@/domain/sell/listingForm';
import type { WizardStep } from '@/domain/sell/steps';
import { useT } from '@/hooks/language/useLanguage';
import type { WizardState } from '@/hooks/sell/useWizard';
import { Facts } from '../detail/Facts';
import { DraftImage } from '../photos/DraftImage';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ContactWarning } from './ContactWarning';

interface SectionProps {
  step: WizardStep;
  onEdit(step: WizardStep): void;
  children: ReactNode;
}

function ReviewSection({ step, onEdit, children }: SectionProps) {
  const t = useT();
  const name = t(`sell.steps.${step}.name`);
  return (
    <Panel>
      <Row justify="space-between" style={styles.sectionHeader}>
        <Text variant="eyebrow" color="secondary">
          {name}
        </Text>
        <Button
          variant="text"
          label={t('sell.review.edit')}
          accessibilityLabel={t('sell.review.editStep', { name })}
          onPress={() => onEdit(step)}
        />
      </Row>
      {children}
    </Panel>
  );
}

export function ReviewStep({ wizard: { editor, goToStep } }: { wizard: WizardState }) {
  const t = useT();
  const { form } = editor.draft;
  const watch = parseWatch(form);
  const priceIls = parsePrice(form.price);
  const description = cleanParagraphs(form.description);

  return (
    <>
      {PUBLIC_TEXT_FIELDS.map((field) => (
        <ContactWarning key={field} form={form} field={field} />
      ))}
      <ReviewSection step="photos" onEdit={goToStep}>
        <Row wrap>
          {form.photos.map((photo, index) => (
            <DraftImage
              key={photo.id}
              directory={editor.directory}
              photo={photo}
              style={index === 0 ? styles.cover : styles.thumbnail}
            />
          ))}
        </Row>
      </ReviewSection>
      {watch && (
        <ReviewSection step="watch" onEdit={goToStep}>
          <Text variant="subtitle" direction="auto">
            {listingTitle(watch)}
          </Text>
          <Facts watch={{ ...watch, city: form.city }} />
        </ReviewSection>
      )}
      <ReviewSection step="price" onEdit={goToStep}>
        <Text variant="bigPrice">{priceIls === null ? form.price : formatShekels(priceIls)}</Text>
        {description ? (
          <Text direction="auto" align="natural">
            {description}
          </Text>
        ) : (
          <Text color="muted">{t('sell.review.noDescription')}</Text>
        )}
        {form.stockNumber.trim() !== '' && (
          <Text variant="small" color="secondary">
            {t('sell.review.stockNumber', { stockNumber: isolate(form.stockNumber) })}
          </Text>
        )}
      </ReviewSection>
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginVertical: -space.ms, marginEnd: -space.sm },
  cover: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.panel },
  thumbnail: { width: 55, height: 55, borderRadius: radius.tile },
});
