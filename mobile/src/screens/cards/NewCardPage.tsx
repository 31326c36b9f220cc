import { cardActions } from '@porchlight/domain/cards/actions';
import { loyaltyCards } from '@porchlight/domain/cards/card';
import type { Barcode } from '@porchlight/domain/cards/formats';
import { freshColour } from '@porchlight/domain/cards/stores';
import { StackActions, useNavigation } from '@react-navigation/native';
import { use, useCallback, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EditorPage } from '../../components/EditorPage';
import { BackContext } from '../../components/Page';
import { useSubmit } from '../../state/actions';
import { useRecords } from '../../state/records';
import { useForm } from '../../state/useForm';
import { CardFields, isSameBarcode, type CardValues } from './CardFields';
import { ScanPage } from './ScanPage';

/** The camera first, and then the form. With a `store`, it goes back to that store's cards. */
export function NewCardPage({ store = '' }: { store?: string }): ReactNode {
  const submit = useSubmit();
  const navigation = useNavigation();
  const goBack = use(BackContext);
  const [savedId, setSavedId] = useState<string>();
  const showSaved = useCallback(
    () => navigation.dispatch(StackActions.replace('Card', { id: savedId })),
    [navigation, savedId],
  );
  const [camera, setCamera] = useState<'open' | 'closed' | 'unavailable'>('open');
  const [scanned, setScanned] = useState<Barcode>();
  const form = useForm<CardValues>(
    { store, code: '', format: 'code128', colour: freshColour(useRecords(loyaltyCards)), shared: true },
    async (values) => {
      const card = await submit(cardActions.create, { ...values, exact: isSameBarcode(values, scanned) });
      setSavedId(card?.id);
    },
  );

  function take(barcode: Barcode): void {
    setScanned(barcode);
    form.set(barcode);
    setCamera('closed');
  }

  if (camera === 'open') {
    return (
      <ScanPage
        store={form.values.store}
        hasFormBehind={form.isDirty}
        onScan={take}
        onType={() => setCamera('closed')}
        onUnavailable={() => setCamera('unavailable')}
      />
    );
  }
  const scanButton = (
    <IconButton icon="scan-outline" tone="accent" label="Scan with the camera" onPress={() => setCamera('open')} />
  );
  return (
    <BackContext value={savedId && store === '' ? showSaved : goBack}>
      <EditorPage title="New card" form={form}>
        {camera === 'unavailable' && (
          <Callout
            kind="warning"
            icon="videocam-off-outline"
            lead="The camera isn’t available."
            text="Type the number, or allow the camera in your settings."
          />
        )}
        <CardFields form={form} known={scanned} isOwn scanButton={scanButton} />
      </EditorPage>
    </BackContext>
  );
}
