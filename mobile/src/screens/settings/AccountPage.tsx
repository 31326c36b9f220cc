import { profileActions } from '@porchlight/domain/account/profile';
import { useState, type ReactNode } from 'react';
import { fetchOwnData, replacePassword } from '../../api/account';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Field, PasswordField } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { toast, toastProblem } from '../../components/toast';
import { useDevice, useEngine } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useProfile } from '../../state/spaceRecords';
import { useForm } from '../../state/useForm';
import { CloseAccountSheet } from './CloseAccountSheet';
import { RecoverySheet } from './RecoverySheet';

function NameSheet({ onClose }: { onClose(): void }): ReactNode {
  const { id, displayName } = useProfile();
  const engine = useEngine();
  const form = useForm({ displayName }, (_values, changes) => engine.submit(id, profileActions.edit, id, changes));
  return (
    <FormSheet title="Change your name" form={form} onClose={onClose}>
      <Field
        label="Your name"
        hint="Everyone in your households sees it."
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        {...form.bind('displayName')}
      />
    </FormSheet>
  );
}

function PasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { hasRecoveryCode } = useProfile();
  const engine = useEngine();
  const form = useForm({ password: '', newPassword: '' }, (typed) =>
    replacePassword(engine, typed).then(() => toast('Password changed')),
  );
  return (
    <FormSheet title="Change your password" form={form} saveLabel="Change password" onClose={onClose}>
      <Text tone="soft">
        Your other devices will be signed out{hasRecoveryCode && ', and you’ll need a new recovery code'}.
      </Text>
      <PasswordField label="Current password" autoFocus autoComplete="current-password" {...form.bind('password')} />
      <PasswordField
        label="New password"
        hint="At least 8 characters."
        autoComplete="new-password"
        {...form.bind('newPassword')}
      />
    </FormSheet>
  );
}

function DownloadRow(): ReactNode {
  const engine = useEngine();
  const { saveFile } = useDevice();
  const { today } = useDates();
  const [isBusy, setBusy] = useState(false);

  async function download(): Promise<void> {
    setBusy(true);
    await fetchOwnData(engine)
      .then((data) =>
        saveFile({
          name: `porchlight-${today}.json`,
          mimeType: 'application/json',
          text: JSON.stringify(data, null, 2),
        }),
      )
      .catch(toastProblem);
    setBusy(false);
  }

  return (
    <Row
      icon="download-outline"
      title="Download my data"
      detail={isBusy ? 'Gathering it up…' : 'Every record you can see, as a JSON file'}
      disabled={isBusy}
      trailing={null}
      onPress={download}
    />
  );
}

const SHEETS = { name: NameSheet, password: PasswordSheet, recovery: RecoverySheet, close: CloseAccountSheet };

/** It needs no open household, since the picker shows it too. */
export function AccountPage(): ReactNode {
  const { displayName, email, hasRecoveryCode } = useProfile();
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheet && SHEETS[sheet];
  return (
    <Page title="Account" subtitle={email}>
      <Rows>
        <Row icon="person-outline" title="Name" detail={displayName} onPress={() => setSheet('name')} />
        <Row icon="lock-closed-outline" title="Password" onPress={() => setSheet('password')} />
        <Row
          icon="key-outline"
          title="Recovery code"
          value={hasRecoveryCode ? 'Made' : 'None yet'}
          onPress={() => setSheet('recovery')}
        />
      </Rows>
      <Heading title="Your data" />
      <Rows>
        <DownloadRow />
      </Rows>
      <Button kind="danger" label="Delete my account" onPress={() => setSheet('close')} />
      {OpenSheet && <OpenSheet onClose={() => setSheet(null)} />}
    </Page>
  );
}
