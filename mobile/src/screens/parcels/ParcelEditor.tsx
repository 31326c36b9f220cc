import { withoutSpaces } from '@porchlight/domain/core/spacing';
import { parcelActions } from '@porchlight/domain/parcels/actions';
import { plainTrackingNo, suggestCarrier } from '@porchlight/domain/parcels/carriers';
import { parcels, type Parcel } from '@porchlight/domain/parcels/parcel';
import { useState, type ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Callout } from '../../components/Callout';
import { EditorPage } from '../../components/EditorPage';
import { Field } from '../../components/Field';
import { OverRecordPage } from '../../components/OverRecordPage';
import { useAct, useSubmit } from '../../state/actions';
import { useRecords } from '../../state/records';
import { useForm } from '../../state/useForm';
import { CarrierPicker } from './CarrierPicker';
import { useTracking, type Tracking } from './useTracking';

const WHAT_FOLLOWS: Partial<Record<Tracking, string>> = {
  automatic: 'Porchlight asks for news about every two hours, and tells everyone at each stage.',
  byHand: 'Updates are by hand. Anyone can set the status, and the others are told.',
};

function ParcelEditor({ parcel }: { parcel?: Parcel }): ReactNode {
  const [submit, act] = [useSubmit(), useAct()];
  const tracking = useTracking();
  const [isCarrierChosen, setCarrierChosen] = useState(parcel !== undefined);
  const form = useForm(
    { trackingNo: parcel?.trackingNo ?? '', carrier: parcel?.carrier ?? '', label: parcel?.label ?? '' },
    (values, changes) =>
      parcel ? submit(parcelActions.edit, parcel.id, changes) : submit(parcelActions.create, values),
  );
  const { carrier } = form.values;
  const trackingNo = plainTrackingNo(form.values.trackingNo);
  const twin = useRecords(parcels).find((other) => other.id !== parcel?.id && other.trackingNo === trackingNo);

  async function remove({ id, label }: Parcel): Promise<boolean> {
    const loss = `“${label}” and its timeline will go for everyone.`;
    return (
      (await confirmFirst('Delete this parcel?', loss, 'Delete')) && (await act(parcelActions.delete, id)) === null
    );
  }

  return (
    <EditorPage
      title={parcel ? 'Edit parcel' : 'New parcel'}
      form={form}
      exits={[parcel && { label: 'Delete parcel', run: () => remove(parcel) }]}
    >
      <Field
        label="Tracking number"
        placeholder="Paste it from the email or text"
        hint={twin && `You already have this one, as “${twin.label}”.`}
        autoFocus={!parcel}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('trackingNo')}
        onChange={(typed) =>
          form.set({
            trackingNo: withoutSpaces(typed),
            carrier: isCarrierChosen ? carrier : (suggestCarrier(typed) ?? ''),
          })
        }
      />
      <CarrierPicker
        {...form.bind('carrier')}
        hint={carrier !== '' && !isCarrierChosen ? 'Recognised from the number.' : undefined}
        onChange={(chosen) => {
          setCarrierChosen(true);
          form.set({ carrier: chosen });
        }}
      />
      <Field label="Label" placeholder="What’s in it?" {...form.bind('label')} />
      {!parcel && <Callout kind="quiet" icon="notifications-outline" text={WHAT_FOLLOWS[tracking]} />}
    </EditorPage>
  );
}

export function NewParcelPage(): ReactNode {
  return <ParcelEditor />;
}

export function EditParcelPage({ id }: { id: string }): ReactNode {
  return (
    <OverRecordPage collection={parcels} id={id} list="Parcels">
      {(parcel) => <ParcelEditor parcel={parcel} />}
    </OverRecordPage>
  );
}
