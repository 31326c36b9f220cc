import { mayOpen } from '@porchlight/domain/core/modules';
import { useNavigation } from '@react-navigation/native';
import { createElement, memo, useCallback, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../components/layout';
import { NotAvailable } from '../components/NotAvailable';
import { BackContext } from '../components/Page';
import { PageBoundary } from '../components/PageBoundary';
import { useHousehold } from '../state/household';
import { useIsWide } from '../theme/useIsWide';
import { go } from './go';
import { useMenu } from './menu';
import type { PageEntry, Section } from './section';

/** What every page gets: a way back, the check on a child's access, and an error boundary. */
export const PageHost = memo(function PageHost({
  section,
  entry,
  params,
}: {
  section: Section;
  entry: PageEntry;
  params?: object;
}): ReactNode {
  const navigation = useNavigation();
  const { me, household } = useHousehold();
  const { bottom } = useSafeAreaInsets();
  const reachesBottom = useIsWide() || entry.coversTabs;
  const isOnATab = useMenu().tabs.includes(section) && entry === section.pages[0];
  const goBack = useCallback(() => (navigation.canGoBack() ? navigation.goBack() : go('More')), [navigation]);
  return (
    <BackContext value={isOnATab ? undefined : goBack}>
      <View style={[layout.fill, reachesBottom && { paddingBottom: bottom }]}>
        <PageBoundary key={household.id + (entry.path.includes(':') ? JSON.stringify(params) : '')}>
          {entry.isOpenToAll || mayOpen(me, section.module) ? (
            createElement(entry.page() as ComponentType<object>, params)
          ) : (
            <NotAvailable title={section.title} hint="An administrator can switch this on for you." />
          )}
        </PageBoundary>
      </View>
    </BackContext>
  );
});
