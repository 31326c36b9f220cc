import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyView } from './EmptyView';
import { Page } from './Page';

function BrokenPage({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Page title="">
      <EmptyView
        icon="construct-outline"
        hue="warning"
        title="This page hit a snag"
        hint="Nothing has been lost, and the rest of the app still works."
        action={{ label: 'Try again', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Page>
  );
}

/** Keeps one page's fault from blanking the app. */
export function PageBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={BrokenPage}>{children}</ErrorBoundary>;
}
