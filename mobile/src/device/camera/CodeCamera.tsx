import { scannedCode } from '@porchlight/domain/cards/codes';
import { CODE_FORMATS, type Barcode } from '@porchlight/domain/cards/formats';
import { Camera } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Viewfinder } from './Viewfinder';

const SETTINGS = { barcodeTypes: [...CODE_FORMATS] };

interface Props {
  onScan(barcode: Barcode): void;
  /** The camera was refused, is missing or wouldn't start. */
  onUnavailable(): void;
}

/** Asks for the camera, and then fills its parent with what the camera sees. */
export function CodeCamera({ onScan, onUnavailable }: Props): ReactNode {
  const [isAllowed, setAllowed] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : giveUp()),
      () => giveUp(),
    );
  }, []);
  if (!isAllowed) return null;
  return (
    <Viewfinder
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SETTINGS}
      onMountError={onUnavailable}
      onBarcodeScanned={(result) => {
        const barcode = scannedCode(result);
        if (barcode) onScan(barcode);
      }}
    />
  );
}
