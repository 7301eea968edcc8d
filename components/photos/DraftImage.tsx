import type { ComponentProps } from 'react';
import type { DraftPhoto } from '@/domain/sell/listingForm';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { Photo } from '../ui/Photo';

interface Props extends Omit<ComponentProps<typeof Photo>, 'url' | 'alt'> {
  directory: string;
  photo: DraftPhoto;
}

export function DraftImage({ directory, photo, ...props }: Props) {
  return <Photo {...props} url={usePhotoUri(directory, photo)} alt="" />;
}
