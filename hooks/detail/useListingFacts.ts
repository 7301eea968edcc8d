import { isolate } from '@/domain/language/bidi';
import type { ListingSummary } from '@/domain/listings/types';
import { cityName } from '@/domain/places/cities';
import { useLanguage } from '../language/useLanguage';

/** Formats the reference, year and city as one line. */
export function useListingFacts({
  reference,
  year,
  city,
}: Pick<ListingSummary, 'reference' | 'year' | 'city'>): string {
  const language = useLanguage();
  return [reference && isolate(reference), year, cityName(city, language)]
    .filter(Boolean)
    .join(' · ');
}
