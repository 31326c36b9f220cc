import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { create } from 'zustand';
import { catchBack } from '../device/closing';
import { ignoreSecondTap, TapShield } from './TapShield';

/** From the lowest. */
const useLayers = create<string[]>(() => []);

export const hasOpenSheet = (): boolean => useLayers.getState().length > 0;

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Holds a sheet above the page. Only the top one answers Back, or is read aloud. */
export function SheetLayer({ title, onClose, children }: Props): ReactNode {
  const id = useId();
  const isCovered = useLayers((layers) => layers.includes(id) && layers.at(-1) !== id);
  useEffect(() => {
    useLayers.setState((layers) => [...layers, id], true);
    return () => useLayers.setState((layers) => layers.filter((other) => other !== id), true);
  }, [id]);
  useEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, []);
  useEffect(() => (isCovered ? undefined : catchBack(onClose)), [isCovered, onClose]);
  // A notification, or a Back that couldn't be caught, can take the page from under it.
  const page = use(NavigationContext);
  useEffect(() => page?.addListener('blur', () => onClose()), [page, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      {children}
      <TapShield />
    </Modal>
  );
}
