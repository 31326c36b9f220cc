import type { Pictured } from '@porchlight/domain/photos/photo';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PhotoChoice } from '../photos/usePhotoEditing';
import { usePhotoId, usePhotoUri } from '../photos/usePhotos';

export interface PhotoViewProps {
  of: Pictured | undefined;
  /** In an editor, what the person has chosen and not yet saved. */
  choice?: PhotoChoice;
  /** Leave it out where the name beside the photo says it all. */
  label?: string;
  /** Its size and shape. */
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

/** A record's photo. Its children stand in while there is none, or the device doesn't have it yet. */
export function PhotoView({ of, choice, label, style, children }: PhotoViewProps & { children: ReactNode }): ReactNode {
  const saved = usePhotoUri(usePhotoId(of));
  const uri = choice === undefined ? saved : choice?.uri;
  return (
    <View style={[styles.frame, style]}>
      {children}
      {uri !== undefined && (
        <Image source={{ uri }} accessible={Boolean(label)} aria-label={label} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
