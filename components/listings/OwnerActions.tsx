import type { Listing } from '@/domain/listings/types';
import { goBack } from '@/hooks/shell/navigation';
import { useLayout } from '@/hooks/theme/useLayout';
import { OwnerToolbar } from './OwnerToolbar';

/** The owner's controls on the detail screen, which closes when the listing is deleted. */
export function OwnerActions({ listing }: { listing: Listing }) {
  const { wide } = useLayout();
  return <OwnerToolbar listing={listing} hasFullButtons={wide} onDeleted={goBack} />;
}
