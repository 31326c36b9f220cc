import { mayChange } from '@porchlight/domain/core/action';
import { carrierName, trackingPage } from '@porchlight/domain/parcels/carriers';
import { parcels, type Parcel } from '@porchlight/domain/parcels/parcel';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { IconButton, RoundButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { toastProblem } from '../../components/toast';
import { WithRecord } from '../../components/WithRecord';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { useCopy } from '../../state/useCopy';
import { ParcelProgress } from './ParcelProgress';
import { ParcelTimeline } from './ParcelTimeline';
import { StatusButtons } from './StatusButtons';

function ParcelDetails({ parcel }: { parcel: Parcel }): ReactNode {
  const { id, label, carrier, trackingNo } = parcel;
  const copy = useCopy();
  const { me } = useHousehold();
  const link = trackingPage(parcel);
  const edit = mayChange(me, parcels, parcel) && (
    <RoundButton icon="create-outline" label="Edit parcel" onPress={() => go('EditParcel', { id })} />
  );
  return (
    <Page title={label} subtitle={carrierName(carrier)} actions={edit}>
      <ParcelProgress parcel={parcel}>
        <StatusButtons parcel={parcel} />
      </ParcelProgress>
      <Rows>
        <Row
          title={
            <Text type="small" tone="soft">
              Tracking number
            </Text>
          }
          detail={
            <Text selectable type="strong">
              {trackingNo}
            </Text>
          }
          after={
            <IconButton
              icon="copy-outline"
              tone="accent"
              label="Copy tracking number"
              onPress={() => copy(trackingNo, 'Tracking number copied')}
            />
          }
        />
        {link !== undefined && (
          <Row
            title="Open carrier’s page"
            tone="accent"
            trailing={<Icon name="open-outline" tone="accent" />}
            onPress={() => Linking.openURL(link).catch(toastProblem)}
          />
        )}
      </Rows>
      <ParcelTimeline parcel={parcel} />
    </Page>
  );
}

export function ParcelPage({ id }: { id: string }): ReactNode {
  return (
    <WithRecord collection={parcels} id={id}>
      {(parcel) => <ParcelDetails parcel={parcel} />}
    </WithRecord>
  );
}
