import { calendarFeeds } from '@porchlight/domain/calendar/feed';
import type { Visibility } from '@porchlight/domain/core/fields';
import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { ColourPicker } from '../../components/ColourPicker';
import { EditorPage } from '../../components/EditorPage';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Row';
import { toast, toastProblem } from '../../components/toast';
import { VisibilityPicker } from '../../components/VisibilityPicker';
import type { ChosenFile } from '../../device/device';
import { useDevice } from '../../state/contexts';
import { useRecords } from '../../state/records';
import { useForm, type FieldBinding } from '../../state/useForm';
import { EVENT_COLOURS } from '../../theme/palette';
import { AddressField } from './AddressField';
import { AddressHelp } from './AddressHelp';
import { useUnusedColour } from './feedLooks';
import { bytesToImport, useImports } from './useImports';

interface Values {
  url: string;
  file: ChosenFile | null;
  visibility: Visibility;
  colour: string;
}

function FileField({ value, onChange, error }: FieldBinding<ChosenFile | null>): ReactNode {
  const { chooseFile } = useDevice();
  return (
    <Labelled
      label="Calendar file"
      error={error}
      hint="Google exports a .zip file. Unzip it, and choose the .ics file inside."
    >
      <Rows>
        <Row
          icon="document-outline"
          title={value?.name ?? 'Choose a file'}
          onPress={() => chooseFile().then((file) => file && onChange(file), toastProblem)}
        />
      </Rows>
    </Labelled>
  );
}

export function AddCalendarPage({ from }: { from?: 'file' }): ReactNode {
  const imports = useImports();
  const known = useRecords(calendarFeeds);
  const form = useForm<Values>(
    { url: '', file: null, visibility: 'personal', colour: useUnusedColour() },
    // The form starts from the server's own defaults. Sending those would unshare a calendar that is added again.
    async ({ url, file }, { url: _url, file: _file, ...choices }) => {
      const { record } = await (from === 'file'
        ? imports.upload(await bytesToImport(file), choices)
        : imports.add(url, choices));
      if (known.some(({ id }) => id === record.id)) toast('You already had this calendar. It is now up to date.');
    },
  );
  return (
    <EditorPage title={from === 'file' ? 'Import a file' : 'Add a calendar'} form={form} saveLabel="Import">
      {form.isSaving && (
        <Callout
          kind="good"
          icon="cloud-download-outline"
          lead="Reading your calendar…"
          text="A large one can take up to half a minute."
        />
      )}
      {from === 'file' ? <FileField {...form.bind('file')} /> : <AddressField {...form.bind('url')} />}
      <VisibilityPicker hint="Events marked private stay yours either way." {...form.bind('visibility')} />
      <ColourPicker colours={EVENT_COLOURS} {...form.bind('colour')} />
      {from !== 'file' && (
        <Rows>
          <AddressHelp />
        </Rows>
      )}
    </EditorPage>
  );
}
