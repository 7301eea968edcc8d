import type { ListingAvailability } from '@/domain/chat/listingAvailability';
import { useT } from '@/hooks/language/useLanguage';
import { Pill } from '../ui/Pill';

/** Renders nothing while the listing is on sale. */
export function AvailabilityPill({ availability }: { availability: ListingAvailability }) {
  const t = useT();
  if (availability === 'onSale') return null;
  return <Pill label={t(availability === 'sold' ? 'common.sold' : 'common.gone')} />;
}
