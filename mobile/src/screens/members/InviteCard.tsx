import { spacedCode } from '@porchlight/domain/account/codes';
import { invitationTo, type Invite } from '@porchlight/domain/households/invites';
import { dayOf } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, LinkButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Columns, Stack } from '../../components/layout';
import { Segments, type Option } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useDevice } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useCopy } from '../../state/useCopy';
import { useForm } from '../../state/useForm';
import type { Invites } from './useInvites';

const ROLES: Option<Invite['role']>[] = [
  { value: 'member', label: 'As a member' },
  { value: 'child', label: 'As a child' },
];

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });

function InviteCode({ invite }: { invite: Invite }): ReactNode {
  const { shareText } = useDevice();
  const copy = useCopy();
  const { household } = useHousehold();
  const dates = useDates();
  const code = spacedCode(invite.code);
  return (
    <>
      <Stack gap="xs">
        <Text type="title" isCentred selectable style={styles.code}>
          {code}
        </Text>
        <Text type="small" tone="soft" isCentred>
          Works until {dates.fullDate(dayOf(invite.expiresAt, dates.zone), 'long')}
        </Text>
      </Stack>
      <Columns>
        <Button kind={shareText ? 'quiet' : 'primary'} label="Copy" onPress={() => copy(code, 'Code copied')} />
        {shareText && <Button label="Share" onPress={() => shareText(invitationTo(household.name, invite.code))} />}
      </Columns>
    </>
  );
}

export function InviteCard({ open, make }: Invites): ReactNode {
  const form = useForm<Pick<Invite, 'role'>>({ role: 'member' }, ({ role }) => make(role));
  const invite = open.find(({ role }) => role === form.values.role);
  // A form saves once until it is changed.
  const makeCode = async (): Promise<unknown> => (await form.submit()) && form.set({});
  return (
    <>
      <Heading title="Invite someone">
        {invite && <LinkButton icon="add" label="New code" onPress={makeCode} />}
      </Heading>
      <Card>
        <Segments label="Invite" options={ROLES} {...form.bind('role')} />
        <Callout kind="danger" text={form.problem} />
        {invite ? (
          <InviteCode invite={invite} />
        ) : (
          <Button label="Make an invite code" isBusy={form.isSaving} onPress={makeCode} />
        )}
      </Card>
    </>
  );
}
