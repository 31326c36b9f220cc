import type { ReactNode } from 'react';
import { thisDevice } from './src/device/thisDevice';
import { Porchlight } from './src/Porchlight';

export function App(): ReactNode {
  return <Porchlight device={thisDevice} />;
}
