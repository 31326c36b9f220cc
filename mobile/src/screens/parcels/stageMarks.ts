import type { Stage } from '@porchlight/domain/parcels/stages';
import type { IconName } from '../../components/Icon';
import type { HueName } from '../../theme/palette';

export const STAGE_MARKS: Record<Stage, { icon: IconName; hue: HueName }> = {
  registered: { icon: 'pricetag', hue: 'quiet' },
  in_transit: { icon: 'cube', hue: 'parcels' },
  out_for_delivery: { icon: 'car', hue: 'parcels' },
  ready_to_collect: { icon: 'storefront', hue: 'warning' },
  delivered: { icon: 'checkmark-circle', hue: 'good' },
  exception: { icon: 'alert-circle', hue: 'danger' },
};
