import { mayChange } from '@porchlight/domain/core/action';
import { carrierName, trackingPage } from '@porchlight/domain/parcels/carriers';
import { parcels, type Parcel } from '@porchlight/domain/parcels/parcel';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, RoundButton } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Page } from '../../components/Page';
import { toast, toastProblem } from '../../components/toast';
import { WithRecord } from '../../components/WithRecord';
import { go } from '../../navigation/go';
import { useDevice } from '../../state/contexts';
import { useHousehold } from '../../state/household';
import { ParcelProgress } from './ParcelProgress';
import { ParcelTimeline } from './ParcelTimeline';
import { StatusButtons } from './StatusButtons';

function ParcelDetails({ parcel }: { parcel: Parcel }): ReactNode {
  const { id, label, carrier, trackingNo } = parcel;
  const { copy } = useDevice();
  const { me } = useHousehold();
  const link = trackingPage(parcel);
  const edit = mayChange(me, parcels, parcel) && (
    <RoundButton icon="create-outline" label="Edit parcel" onPress={() => go('EditParcel', { id })} />
  );
  return (
    <Page title={label} subtitle={<Facts facts={[carrierName(carrier), trackingNo]} lines={3} />} actions={edit}>
      <ParcelProgress parcel={parcel}>
        <StatusButtons parcel={parcel} />
      </ParcelProgress>
      <ParcelTimeline parcel={parcel} />
      {link !== undefined && (
        <Button
          kind="quiet"
          icon="open-outline"
          label="Open carrier’s page"
          onPress={() => Linking.openURL(link).catch(toastProblem)}
        />
      )}
      <Button
        kind="plain"
        icon="copy-outline"
        label="Copy tracking number"
        onPress={() => copy(trackingNo).then(() => toast('Tracking number copied'), toastProblem)}
      />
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
