import { invalid } from '@porchlight/domain/core/refusal';
import { fold } from '@porchlight/domain/core/text';
import { householdActions } from '@porchlight/domain/households/actions';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Labelled } from '../../components/Labelled';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useSubmit } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useForm } from '../../state/useForm';
import { useDesk } from '../members/useDesk';
import { DeletionSheet } from '../settings/DeletionSheet';
import { useFarewell } from './useLeave';
import { cityOf } from './zoneWords';

function RenameSheet({ onClose }: { onClose(): void }): ReactNode {
  const { id, name } = useHousehold().household;
  const submit = useSubmit();
  const form = useForm({ name }, (_values, changes) => submit(householdActions.edit, id, changes));
  return (
    <FormSheet title="Rename household" form={form} onClose={onClose}>
      <Field label="Household name" autoFocus autoCapitalize="words" {...form.bind('name')} />
    </FormSheet>
  );
}

function DeleteHouseholdSheet({ onClose }: { onClose(): void }): ReactNode {
  const { household, members } = useHousehold();
  const desk = useDesk();
  const farewell = useFarewell();
  const form = useForm({ word: '' }, async ({ word }) => {
    if (fold(word) !== 'delete') throw invalid('word', 'Type the word “delete” to go ahead.');
    await desk.delete();
    await farewell(`${household.name} was deleted`);
  });
  return (
    <DeletionSheet title={`Delete ${household.name}?`} form={form} label="Delete for good" onClose={onClose}>
      <Text tone="soft">
        Its tasks, lists, calendar, messages, photos and everything else will be deleted
        {members.length > 1 && ' for everyone in it'}. This can’t be undone.
      </Text>
      <Field label="Type “delete” to confirm" autoCapitalize="none" autoComplete="off" {...form.bind('word')} />
    </DeletionSheet>
  );
}

export function HouseholdSettingsPage(): ReactNode {
  const { household, me } = useHousehold();
  const [sheet, setSheet] = useState<'name' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  const isAdmin = me.role === 'admin';
  return (
    <Page title="Household settings" subtitle={household.name}>
      <Labelled hint="Bin days and other shared dates follow this time zone. What is already planned keeps its time.">
        <Rows>
          <Row
            icon="home-outline"
            title="Name"
            detail={household.name}
            onPress={isAdmin ? () => setSheet('name') : undefined}
          />
          <Row
            icon="globe-outline"
            title="Time zone"
            detail={cityOf(household.timeZone)}
            onPress={isAdmin ? () => go('TimeZone') : undefined}
          />
        </Rows>
      </Labelled>
      {isAdmin ? (
        <Button kind="danger" label="Delete household" onPress={() => setSheet('delete')} />
      ) : (
        <Callout kind="quiet" icon="information-circle-outline" text="Only an administrator can change these." />
      )}
      {sheet === 'name' && <RenameSheet onClose={close} />}
      {sheet === 'delete' && <DeleteHouseholdSheet onClose={close} />}
    </Page>
  );
}
