import { leftToRight } from '@/domain/language/bidi';
import type { PublicTextField } from '@/domain/listings/review';
import type { ListingForm } from '@/domain/sell/listingForm';
import { useT } from '@/hooks/language/useLanguage';
import { useContactDetails } from '@/hooks/sell/useContactDetails';
import { Notice } from '../ui/Notice';

const MAX_EXAMPLE_COUNT = 3;

/** Does not block submission, because the server's safety check decides. */
export function ContactWarning({ form, field }: { form: ListingForm; field: PublicTextField }) {
  const t = useT();
  const details = useContactDetails(form[field], form.brand);
  if (details.length === 0) return null;
  const examples = details.slice(0, MAX_EXAMPLE_COUNT).map(({ text }) => leftToRight(text));
  return (
    <Notice
      tone="warning"
      title={t('sell.contactWarning.title')}
      message={t('sell.contactWarning.body', { text: examples.join(', ') })}
    />
  );
}
