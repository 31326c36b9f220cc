import type { ComponentProps, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from '../../components/Text';
import { PRINT } from '../../theme/cardColours';
import { LazyBarcodePicture } from './lazyParts';

/** A browser that lost its connection before the encoder arrived still shows the number, and keeps what was typed. */
export function BarcodeView(props: ComponentProps<typeof LazyBarcodePicture>): ReactNode {
  const apology = (
    <Text type="small" colour={PRINT.ink} isCentred>
      The barcode can’t be drawn just now.
    </Text>
  );
  return (
    <ErrorBoundary fallback={apology} resetKeys={[props.code, props.format]}>
      <LazyBarcodePicture {...props} />
    </ErrorBoundary>
  );
}
