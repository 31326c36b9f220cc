import { firstNameOf } from '@porchlight/domain/account/profile';
import { compareText, counted } from '@porchlight/domain/core/text';
import { memberships } from '@porchlight/domain/households/household';
import { use, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createHousehold, joinHousehold } from '../../api/households';
import { Button, RoundButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { Skeleton } from '../../components/EmptyView';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Icon, IconTile } from '../../components/Icon';
import { BackContext, Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { AndroidBack } from '../../navigation/AndroidBack';
import { startAfresh } from '../../navigation/go';
import { useEngine } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { HouseholdContext, useChosenHouseholdId, useHouseholdById } from '../../state/household';
import { useIsWhole, useProfile, useRecordsIn } from '../../state/spaceRecords';
import { useForm } from '../../state/useForm';
import { useLook } from '../../theme/look';
import { ChangesPage } from '../changes/ChangesPage';
import { useSignOut } from '../entrance/useSignOut';
import { ROLE_NAMES } from '../members/roleNames';
import { AccountPage } from '../settings/AccountPage';

interface SheetProps {
  onGained(householdId: string): void;
  onClose(): void;
}

function CreateSheet({ onGained, onClose }: SheetProps): ReactNode {
  const engine = useEngine();
  const { timeZone } = useDates().region;
  const form = useForm({ name: '' }, ({ name }) => createHousehold(engine, { name, timeZone }).then(onGained));
  return (
    <FormSheet title="Create a household" form={form} saveLabel="Create" onClose={onClose}>
      <Field label="Household name" placeholder="Our house" autoFocus autoCapitalize="words" {...form.bind('name')} />
    </FormSheet>
  );
}

function JoinSheet({ onGained, onClose }: SheetProps): ReactNode {
  const engine = useEngine();
  const form = useForm({ code: '' }, (typed) => joinHousehold(engine, typed).then(onGained));
  return (
    <FormSheet title="Join a household" form={form} saveLabel="Join" onClose={onClose}>
      <Field
        label="Invite code"
        hint="An administrator makes one under More, then Members."
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...form.bind('code')}
      />
    </FormSheet>
  );
}

function HouseholdRow({ id, isOpen, onPress }: { id: string; isOpen: boolean; onPress(): void }): ReactNode {
  const { hues } = useLook();
  const home = useHouseholdById(id, useEngine().userId);
  const tile = <IconTile name="home" hue={hues.accent} />;
  if (!home) return <Row leading={tile} title="A household" detail="It will be here once it has synced." />;
  return (
    <Row
      leading={tile}
      title={home.household.name}
      detail={`${ROLE_NAMES[home.me.role]} · ${counted(home.members.length, 'person', 'people')}`}
      trailing={isOpen ? <Icon name="checkmark-circle" tone="accent" size={24} label="Open now" /> : undefined}
      onPress={onPress}
    />
  );
}

export function HouseholdsPage(): ReactNode {
  const { hues } = useLook();
  const { id: userId, displayName, email } = useProfile();
  const joined = [...(useRecordsIn(userId, memberships) ?? [])].sort((a, b) => compareText(a.joinedAt, b.joinedAt));
  const isKnown = useIsWhole(userId);
  const [chosenId, choose] = useChosenHouseholdId();
  const [sheet, setSheet] = useState<'create' | 'join' | null>(null);
  const signOut = useSignOut();
  const isNewcomer = isKnown && joined.length === 0;
  const hasLostOne = isKnown && chosenId !== '' && !joined.some(({ id }) => id === chosenId);
  // With no household open there is no navigator and no Settings, yet these must be within reach.
  const isOnItsOwn = use(HouseholdContext) === null;
  const [shown, show] = useState<'account' | 'changes' | null>(null);
  const hasKeptText = useStore(useEngine().outbox.entries, (entries) =>
    entries.some(({ state }) => state === 'refused'),
  );

  function open(id: string): void {
    choose(id);
    // Someone who has only just signed in goes on to the address that they came for.
    if (chosenId !== '') startAfresh();
  }

  if (shown) {
    const onBack = (): void => show(null);
    return (
      <BackContext value={onBack}>
        <AndroidBack onBack={onBack} />
        {shown === 'account' ? <AccountPage /> : <ChangesPage />}
      </BackContext>
    );
  }
  return (
    <Page
      title={isNewcomer ? `Welcome, ${firstNameOf(displayName)}` : 'Your households'}
      subtitle={email}
      width="form"
      actions={isOnItsOwn && <RoundButton icon="person-outline" label="Account" onPress={() => show('account')} />}
    >
      {!isKnown && <Skeleton />}
      {hasLostOne && (
        <Callout
          kind="quiet"
          icon="information-circle-outline"
          text="You’re no longer in the household that was open, so it has been cleared from this device."
        />
      )}
      {isNewcomer && (
        <Text tone="soft">
          A household is the people you share tasks, shopping and a calendar with. Start one, or join theirs.
        </Text>
      )}
      {joined.length > 0 && (
        <Rows>
          {joined.map(({ id }) => (
            <HouseholdRow key={id} id={id} isOpen={id === chosenId} onPress={() => open(id)} />
          ))}
        </Rows>
      )}
      <Rows>
        <Row
          leading={<IconTile name="add" hue={hues.shopping} />}
          title="Create a household"
          detail="You’ll be its administrator"
          onPress={() => setSheet('create')}
        />
        <Row
          leading={<IconTile name="key" hue={hues.notes} />}
          title="Join a household"
          detail="With an invite code"
          onPress={() => setSheet('join')}
        />
      </Rows>
      {isOnItsOwn && hasKeptText && (
        <Rows>
          <Row icon="cloud-upload-outline" title="Unsent changes" onPress={() => show('changes')} />
        </Rows>
      )}
      <Button kind="plain" label="Sign out" onPress={signOut} />
      {sheet === 'create' && <CreateSheet onGained={open} onClose={() => setSheet(null)} />}
      {sheet === 'join' && <JoinSheet onGained={open} onClose={() => setSheet(null)} />}
    </Page>
  );
}
