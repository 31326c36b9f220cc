import { MODULE_OF_ALERT, type AlertKind } from '@porchlight/domain/alerts/alert';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/Icon';
import { useLook } from '../../theme/look';
import { KIND_LOOKS } from './alertKinds';

/** A kind of alert's icon, in its module's hue. A newer server may know kinds that this app doesn't. */
export function KindMark({ kind, size = 36 }: { kind: AlertKind | null; size?: number }): ReactNode {
  const { hues } = useLook();
  return kind && kind in KIND_LOOKS ? (
    <IconTile name={KIND_LOOKS[kind].icon} hue={hues[MODULE_OF_ALERT[kind]]} size={size} />
  ) : (
    <IconTile name="notifications" hue={hues.accent} size={size} />
  );
}
