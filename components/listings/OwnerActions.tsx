import type { Listing } from '@/domain/listings/types';
import { goBack } from '@/hooks/shell/navigation';
import { OwnerToolbar } from './OwnerToolbar';

/** The owner's controls on the detail screen, which closes when the listing is deleted. */
export const OwnerActions = ({ listing }: { listing: Listing }) => (
  <OwnerToolbar listing={listing} onDeleted={goBack} />
);
