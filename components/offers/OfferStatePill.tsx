import type { Tone } from '@/constants/colors';
import type { Party } from '@/domain/chat/parties';
import { getDisplayState, type OfferDisplayState } from '@/domain/offers/displayState';
import type { OfferSummary } from '@/domain/offers/types';
import { useClockValue } from '@/hooks/core/useClockValue';
import { useT } from '@/hooks/language/useLanguage';
import { Pill } from '../ui/Pill';

const TONES: Partial<Record<OfferDisplayState, Tone>> = {
  awaitingUser: 'accent',
  pending: 'warning',
  accepted: 'success',
};

export function OfferStatePill({ offer, party }: { offer: OfferSummary; party: Party }) {
  const t = useT();
  const state = useClockValue((now) => getDisplayState(offer, party, now));
  return (
    <Pill
      label={t(`offers.states.${state}`)}
      tone={TONES[state]}
      icon={state === 'accepted' ? 'checkmark-circle' : undefined}
    />
  );
}
