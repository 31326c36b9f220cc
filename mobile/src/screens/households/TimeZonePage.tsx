import { householdActions } from '@porchlight/domain/households/actions';
import { use, type ReactNode } from 'react';
import { BackContext, Page } from '../../components/Page';
import { useAct } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { LazyZoneList } from './lazyParts';

export function TimeZonePage(): ReactNode {
  const { household } = useHousehold();
  const act = useAct();
  const onBack = use(BackContext);
  const choose = async (timeZone: string): Promise<unknown> =>
    (await act(householdActions.edit, household.id, { timeZone })) && onBack?.();
  return (
    <Page title="Time zone" subtitle={household.name} isFixed>
      <LazyZoneList value={household.timeZone} onChange={choose} />
    </Page>
  );
}
