import { calendarFeeds, feedFields, type CalendarFeed } from '@porchlight/domain/calendar/feed';
import { feedActions } from '@porchlight/domain/calendar/feedActions';
import { useState, type ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { ColourPicker } from '../../components/ColourPicker';
import { EditorPage } from '../../components/EditorPage';
import { Field } from '../../components/Field';
import { Labelled } from '../../components/Labelled';
import { ReminderPicker } from '../../components/ReminderPicker';
import { Row } from '../../components/Row';
import { VisibilityPicker } from '../../components/VisibilityPicker';
import { WithRecord } from '../../components/WithRecord';
import { useSubmit } from '../../state/actions';
import { useForm } from '../../state/useForm';
import { EVENT_COLOURS } from '../../theme/palette';
import { NewAddressSheet } from './NewAddressSheet';
import { useRemoveFeed } from './useRemoveFeed';

const IMPORT_HINTS = {
  sharing: 'Events marked private stay yours either way.',
  reminder: 'For events that bring no reminder of their own. Google leaves its default ones out.',
};
const PHONE_HINTS = {
  sharing: 'Events marked private stay yours on Android. An iPhone doesn’t say which they are, so all would be shared.',
  reminder: 'This comes as well as any alert from your phone’s own calendar.',
};

function OptionsEditor({ feed }: { feed: CalendarFeed }): ReactNode {
  const submit = useSubmit();
  const remove = useRemoveFeed();
  const [isReplacing, setReplacing] = useState(false);
  const form = useForm(
    () => feedFields.parse(feed),
    (_values, changes) => submit(feedActions.edit, feed.id, changes),
  );
  const hints = feed.kind === 'device' ? PHONE_HINTS : IMPORT_HINTS;
  const { defaultReminder } = form.values;
  return (
    <EditorPage title="Calendar options" form={form} exits={[{ label: 'Remove calendar', run: () => remove(feed) }]}>
      <Field label="Name" {...form.bind('name')} />
      <VisibilityPicker hint={hints.sharing} {...form.bind('visibility')} />
      <ColourPicker colours={EVENT_COLOURS} {...form.bind('colour')} />
      <Labelled hint={hints.reminder}>
        <Rows>
          <ReminderPicker
            isSingle
            isDateOnly={false}
            value={defaultReminder === null ? [] : [defaultReminder]}
            onChange={([minutes = null]) => form.set({ defaultReminder: minutes })}
          />
        </Rows>
      </Labelled>
      {feed.kind === 'address' && (
        <Rows>
          <Row icon="link-outline" title="Replace the address" onPress={() => setReplacing(true)} />
        </Rows>
      )}
      {isReplacing && <NewAddressSheet feedId={feed.id} onClose={() => setReplacing(false)} />}
    </EditorPage>
  );
}

export function CalendarOptionsPage({ id }: { id: string }): ReactNode {
  return (
    <WithRecord collection={calendarFeeds} id={id} isHeld>
      {(feed) => <OptionsEditor feed={feed} />}
    </WithRecord>
  );
}
