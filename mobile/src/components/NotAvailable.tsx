import type { ReactNode } from 'react';
import { EmptyView } from './EmptyView';
import { Page } from './Page';

/** In place of a page that a child may not open. */
export function NotAvailable({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Page title={title}>
      <EmptyView icon="lock-closed" title="Not available" hint={hint} />
    </Page>
  );
}
