import { leftToRight } from '@/domain/language/bidi';
import type { HeldRevision, HeldSale } from '@/domain/moderation/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { useT } from '@/hooks/language/useLanguage';
import { useUserName } from '@/hooks/moderation/useUserName';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { EvidencePhoto } from './EvidencePhoto';
import { EvidenceSection } from './EvidenceSection';

function DuplicatePair({ duplicate }: { duplicate: HeldRevision['duplicatePhotos'][number] }) {
  const t = useT();
  const name = useUserName(duplicate.originalSellerId);
  const photoUrls = [duplicate.photoUrl, duplicate.originalUrl];
  const captions = [
    t('moderation.evidence.submittedPhoto'),
    t('moderation.evidence.originalPhoto', { name }),
  ];
  return (
    <Row align="flex-start">
      {captions.map((caption, index) => (
        <Stack key={index} gap="xs" fill>
          <EvidencePhoto photoUrls={photoUrls} index={index} label={caption} width="100%" />
          <Text aria-hidden variant="small" color="secondary">
            {caption}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function HeldRevisionEvidence({ finding }: { finding: HeldRevision }) {
  const t = useT();
  return (
    <>
      {finding.duplicatePhotos.length > 0 && (
        <EvidenceSection title={t('moderation.evidence.duplicatePhotos')}>
          {finding.duplicatePhotos.map((duplicate, index) => (
            <DuplicatePair key={index} duplicate={duplicate} />
          ))}
        </EvidenceSection>
      )}
      {finding.abusiveWords.length > 0 && (
        <EvidenceSection title={t('moderation.evidence.abusiveWords')}>
          <Row wrap gap="xs">
            {finding.abusiveWords.map((word, index) => (
              <Pill key={index} tone="error" label={word} />
            ))}
          </Row>
        </EvidenceSection>
      )}
    </>
  );
}

const formatPrice = (priceIls: number) => leftToRight(formatShekels(priceIls));

export function HeldSaleEvidence({ finding }: { finding: HeldSale }) {
  const t = useT();
  return (
    <Notice
      tone="warning"
      title={t('moderation.evidence.heldSale', { price: formatPrice(finding.priceIls) })}
      message={t('moderation.evidence.saleRange', {
        min: formatPrice(finding.minPriceIls),
        max: formatPrice(finding.maxPriceIls),
      })}
    />
  );
}
