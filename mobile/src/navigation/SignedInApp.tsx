import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppFrame } from '../components/AppFrame';
import { layout } from '../components/layout';
import { ConnectionBanner } from '../screens/changes/ConnectionBanner';
import { HouseholdsPage } from '../screens/households/HouseholdsPage';
import { DatesProvider } from '../state/DatesProvider';
import { HouseholdContext, useChosenHouseholdId, useHouseholdById } from '../state/household';
import { useProfile } from '../state/spaceRecords';
import { LookProvider } from '../theme/LookProvider';
import { HouseholdApp } from './HouseholdApp';
import { Keepers } from './Keepers';

function LonePicker(): ReactNode {
  return (
    <View style={[layout.fill, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <HouseholdsPage />
    </View>
  );
}

/** The last household opened or, if there is none or it has gone, the picker. */
export function SignedInApp(): ReactNode {
  const { id, prefs } = useProfile();
  const [householdId] = useChosenHouseholdId();
  const open = useHouseholdById(householdId, id);
  return (
    <LookProvider prefs={prefs}>
      <DatesProvider>
        <AppFrame>
          <Keepers />
          <ConnectionBanner canOpenChanges={open !== null} />
          <HouseholdContext value={open}>{open ? <HouseholdApp /> : <LonePicker />}</HouseholdContext>
        </AppFrame>
      </DatesProvider>
    </LookProvider>
  );
}
