import { counted } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { useProfile } from '../../state/spaceRecords';
import { useSignOut } from '../entrance/useSignOut';

export function SettingsPage(): ReactNode {
  const { displayName } = useProfile();
  const { household, members, me } = useHousehold();
  const signOut = useSignOut();
  return (
    <Page title="Settings">
      <Rows>
        <Row
          leading={<Avatar person={{ ...me, displayName }} size={56} />}
          title={displayName}
          detail="Account, password and data"
          onPress={() => go('Account')}
        />
      </Rows>
      <Heading title="Make it yours" />
      <Rows>
        <Row icon="color-palette-outline" title="Appearance" onPress={() => go('Appearance')} />
        <Row icon="menu" title="Menu order" onPress={() => go('MenuOrder')} />
        <Row icon="apps-outline" title="Home tiles" onPress={() => go('HomeTiles')} />
        <Row icon="notifications-outline" title="Notifications" onPress={() => go('AlertSettings')} />
      </Rows>
      <Heading title={household.name} />
      <Rows>
        <Row
          icon="people-outline"
          title="Members"
          value={counted(members.length, 'person', 'people')}
          onPress={() => go('Members')}
        />
        {me.role === 'admin' && (
          <Row icon="home-outline" title="Household settings" onPress={() => go('HouseholdSettings')} />
        )}
      </Rows>
      <Button kind="quiet" icon="log-out-outline" label="Sign out" onPress={signOut} />
    </Page>
  );
}
