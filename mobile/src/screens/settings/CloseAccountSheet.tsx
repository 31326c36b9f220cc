import { fateWithout, othersThan } from '@porchlight/domain/households/departure';
import { memberships } from '@porchlight/domain/households/household';
import type { ReactNode } from 'react';
import { closeAccount } from '../../api/account';
import { briefly } from '../../components/briefly';
import { Callout } from '../../components/Callout';
import { ChipPicker } from '../../components/ChipPicker';
import { PasswordField } from '../../components/Field';
import { Text } from '../../components/Text';
import { startAfresh } from '../../navigation/go';
import { useEngine, useGate, useVisit } from '../../state/contexts';
import { useHouseholdById } from '../../state/household';
import { useRecordsIn } from '../../state/spaceRecords';
import { useForm } from '../../state/useForm';
import { DeletionSheet } from './DeletionSheet';

interface FateProps {
  householdId: string;
  successorId: string;
  onChoose(userId: string): void;
}

/** What the person must know or decide about one of their households. */
function HouseholdFate({ householdId, successorId, onChoose }: FateProps): ReactNode {
  const { userId } = useEngine();
  const home = useHouseholdById(householdId, userId);
  if (!home) return null;
  const { name } = home.household;
  const fate = fateWithout(home.members, userId);
  if (fate === 'carries-on') return null;
  if (fate === 'deleted')
    return (
      <Callout kind="warning" icon="home-outline" lead={name} text="has nobody else in it, and will be deleted too." />
    );
  const options = othersThan(home.members, userId).map(({ id, displayName, role }) => ({
    value: id,
    label: role === 'child' ? `${briefly(displayName)} (child)` : displayName,
  }));
  return (
    <ChipPicker
      label={`New administrator of ${briefly(name)}`}
      options={options}
      value={successorId}
      onChange={onChoose}
    />
  );
}

export function CloseAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const gate = useGate();
  const visit = useVisit();
  const joined = useRecordsIn(visit.engine.userId, memberships) ?? [];
  const form = useForm({ password: '', successors: {} as Record<string, string> }, async (typed) => {
    await closeAccount(visit.engine, typed);
    startAfresh();
    await gate.signOut(visit);
  });
  const { successors } = form.values;
  return (
    <DeletionSheet title="Delete your account?" form={form} label="Delete for good" onClose={onClose}>
      <Text tone="soft">
        Your medication and other personal records will be deleted. What you shared stays with each household, under
        your name. This can’t be undone.
      </Text>
      {joined.map(({ id }) => (
        <HouseholdFate
          key={id}
          householdId={id}
          successorId={successors[id] ?? ''}
          onChoose={(userId) => form.set({ successors: { ...successors, [id]: userId } })}
        />
      ))}
      <PasswordField label="Your password" autoComplete="current-password" {...form.bind('password')} />
    </DeletionSheet>
  );
}
