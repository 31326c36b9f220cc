import type { Pet } from '@porchlight/domain/pets/pet';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/Icon';
import { PhotoView, type PhotoViewProps } from '../../components/PhotoView';
import { usePictureHue } from '../../theme/pictureHues';

export function PetPortrait({ size, ...photo }: PhotoViewProps & { of: Pet | undefined; size: number }): ReactNode {
  const hue = usePictureHue(photo.of?.name, 'pets');
  return (
    <PhotoView {...photo} style={{ width: size, height: size, borderRadius: size / 2 }}>
      <IconTile name={/fish/i.test(photo.of?.species ?? '') ? 'fish' : 'paw'} hue={hue} size={size} isRound />
    </PhotoView>
  );
}
