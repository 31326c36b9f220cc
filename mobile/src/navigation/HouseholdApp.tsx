import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { withdrawQuestion } from '../components/ask';
import { useHousehold } from '../state/household';
import { useProfile } from '../state/spaceRecords';
import { useLook } from '../theme/look';
import { useIsWide } from '../theme/useIsWide';
import { appNavigation, learnPages, makeHeldMoves, TABS, tabOf } from './go';
import { linkingFor } from './linking';
import { arrangeMenu, MenuContext } from './menu';
import { PageHost } from './PageHost';
import type { Section } from './section';
import { SECTIONS } from './sections';
import { TabBar } from './TabBar';
import { TabHost } from './TabHost';
import { usePreloading } from './usePreloading';

// In a browser this takes the tabs that aren't showing out of the keyboard's way.
if (Platform.OS === 'web') enableScreens();
learnPages(SECTIONS);

const Pages = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const LINKING = linkingFor(SECTIONS);
const NO_HEADER = { headerShown: false };
const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) => (options?.title ? `${options.title} · Porchlight` : 'Porchlight'),
};

function screensOf(section: Section, coversTabs: boolean): ReactNode {
  return section.pages
    .filter((entry) => Boolean(entry.coversTabs) === coversTabs)
    .map((entry) => (
      <Pages.Screen key={entry.name} name={entry.name} options={{ title: entry.title ?? section.title }}>
        {({ route }) => <PageHost section={section} entry={entry} params={route.params} />}
      </Pages.Screen>
    ));
}

// Made once, so that moving in one section doesn't redraw the others.
const TAB_SCREENS = SECTIONS.map((section) => {
  const stack = (
    <TabHost>
      <Pages.Navigator screenOptions={NO_HEADER}>{screensOf(section, false)}</Pages.Navigator>
    </TabHost>
  );
  return (
    <Tabs.Screen key={tabOf(section)} name={tabOf(section)}>
      {() => stack}
    </Tabs.Screen>
  );
});

function SectionTabs(): ReactNode {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ ...NO_HEADER, tabBarPosition }}
    >
      {TAB_SCREENS}
    </Tabs.Navigator>
  );
}

/** For when the household goes, or the person does. */
function clearAway(): void {
  withdrawQuestion();
  if (Platform.OS === 'web') document.title = DOCUMENT_TITLE.formatter();
}

/** Every page of the open household: a tab with a stack for each section, and the editors above them all. */
export function HouseholdApp(): ReactNode {
  const { scheme, colours } = useLook();
  const { me } = useHousehold();
  const { menuOrder } = useProfile().prefs;
  const menu = useMemo(() => arrangeMenu(SECTIONS, menuOrder, me), [menuOrder, me]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colours.page, card: colours.card },
    }),
    [scheme, colours],
  );
  usePreloading(SECTIONS);
  useEffect(() => clearAway, []);

  return (
    <MenuContext value={menu}>
      <NavigationContainer
        ref={appNavigation}
        linking={LINKING}
        theme={theme}
        documentTitle={DOCUMENT_TITLE}
        onReady={makeHeldMoves}
        onStateChange={withdrawQuestion}
      >
        <Pages.Navigator screenOptions={NO_HEADER}>
          <Pages.Screen name={TABS} component={SectionTabs} />
          {SECTIONS.map((section) => screensOf(section, true))}
        </Pages.Navigator>
      </NavigationContainer>
    </MenuContext>
  );
}
