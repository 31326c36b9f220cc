import type { Pictured } from '@porchlight/domain/photos/photo';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PhotoOrigin, Photos } from '../device/photos/port';
import type { PhotoChoice } from '../photos/usePhotoEditing';
import { usePhotoId } from '../photos/usePhotos';
import { useDevice } from '../state/contexts';
import type { FieldBinding } from '../state/useForm';
import { useLook } from '../theme/look';
import { space } from '../theme/scale';
import { Chip } from './Chip';
import { Labelled } from './Labelled';
import { Inline } from './layout';
import { Tap } from './Tap';
import { wordsFor } from './toast';

const CHIP_WIDTH = 150;

interface Props extends FieldBinding<PhotoChoice> {
  /** The record being edited, if it exists yet. */
  of: Pictured | undefined;
  onPick: Photos['pick'];
  /** A `PhotoView` of the choice. */
  children: ReactNode;
}

export function PhotoPicker({ of, value, onChange, onPick, children }: Props): ReactNode {
  const { photos } = useDevice();
  const { colours, fontScale } = useLook();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const hasSaved = usePhotoId(of) !== undefined;
  const hasPhoto = value === undefined ? hasSaved : value !== null;

  async function pick(from: PhotoOrigin): Promise<void> {
    setProblem(undefined);
    setBusy(true);
    const picked = await onPick(from).catch((error: unknown) => setProblem(wordsFor(error)));
    if (picked) onChange(picked);
    setBusy(false);
  }

  return (
    <Labelled error={problem}>
      <Inline wraps gap="lg" style={{ rowGap: space.xs }}>
        <Tap label={hasPhoto ? 'Change photo' : 'Add photo'} aria-busy={isBusy} onPress={() => pick('library')}>
          {children}
          {isBusy && <ActivityIndicator aria-hidden color={colours.ink} style={StyleSheet.absoluteFill} />}
        </Tap>
        <Inline wraps style={{ flexGrow: 1, flexShrink: 1, flexBasis: CHIP_WIDTH * fontScale }}>
          <Chip icon="image-outline" label="Choose a photo" onPress={() => pick('library')} />
          {photos.hasCamera && <Chip icon="camera-outline" label="Take a photo" onPress={() => pick('camera')} />}
          {hasPhoto && (
            <Chip icon="trash-outline" label="Remove photo" onPress={() => onChange(hasSaved ? null : undefined)} />
          )}
        </Inline>
      </Inline>
    </Labelled>
  );
}
