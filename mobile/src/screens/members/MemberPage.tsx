import { ROLES, type Role } from '@porchlight/domain/core/modules';
import { isLastAdmin } from '@porchlight/domain/households/departure';
import { members, startingModules, type Member } from '@porchlight/domain/households/household';
import { dayOf } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { ask, confirmFirst } from '../../components/ask';
import { Avatar } from '../../components/Avatar';
import { briefly } from '../../components/briefly';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { Heading } from '../../components/Heading';
import { Stack } from '../../components/layout';
import { Page } from '../../components/Page';
import { ChoiceRow, Row } from '../../components/Row';
import { toast, toastProblem } from '../../components/toast';
import { WithRecord } from '../../components/WithRecord';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { ModuleSwitches } from './ModuleSwitches';
import { ROLE_MEANINGS, ROLE_NAMES } from './roleNames';
import { useAccess } from './useAccess';
import { useDesk } from './useDesk';

const BECOMING: Record<Role, { name: string; effect: string }> = {
  admin: { name: 'an administrator', effect: 'They’ll be able to change or remove anyone, and delete the household.' },
  member: {
    name: 'a member',
    effect: 'They’ll see every section and can change anything shared, but won’t manage people.',
  },
  child: { name: 'a child', effect: 'They’ll see the sections that you choose, and can change only what they added.' },
};

function MemberControls({ stored }: { stored: Member }): ReactNode {
  const { me } = useHousehold();
  const desk = useDesk();
  const [member, change] = useAccess(stored);
  const { id, displayName } = member;
  const isMe = id === me.id;

  async function chooseRole(role: Role): Promise<void> {
    const isSure = await ask({
      title: `Make ${isMe ? 'yourself' : briefly(displayName)} ${BECOMING[role].name}?`,
      message: isMe ? 'Only another administrator can change it back.' : BECOMING[role].effect,
      answers: [{ value: true, label: 'Change role' }],
    });
    if (isSure) await change({ role, allowedModules: startingModules(role) });
  }

  async function remove(): Promise<void> {
    const message =
      'What they shared stays, under their name. Their personal records here are deleted, and every open invite stops working.';
    if (!(await confirmFirst(`Remove ${briefly(displayName)}?`, message, 'Remove'))) return;
    await desk.remove(id).then(() => {
      go('Members');
      toast(`${briefly(displayName)} was removed`);
    }, toastProblem);
  }

  return (
    <>
      <Heading title="Role" />
      <Stack role="radiogroup" aria-label="Role">
        <Rows>
          {ROLES.map((role) => (
            <ChoiceRow
              key={role}
              title={ROLE_NAMES[role]}
              label={ROLE_NAMES[role]}
              detail={ROLE_MEANINGS[role]}
              isChosen={role === member.role}
              onPress={() => role === member.role || chooseRole(role)}
            />
          ))}
        </Rows>
      </Stack>
      {member.role === 'child' && (
        <ModuleSwitches child={member} onChange={(allowedModules) => change({ allowedModules })} />
      )}
      {!isMe && <Button kind="danger" label="Remove from household" onPress={remove} />}
    </>
  );
}

function MemberBody({ member }: { member: Member }): ReactNode {
  const { me, members: everyone } = useHousehold();
  const isOnlyAdmin = me.role === 'admin' && isLastAdmin(everyone, member.id);
  if (member.leftAt !== null) {
    const hint = 'What they shared is still here. They can come back with a new invite.';
    return <EmptyView icon="exit-outline" title="No longer in this household" hint={hint} />;
  }
  if (me.role === 'admin' && !isOnlyAdmin) return <MemberControls stored={member} />;
  return (
    <>
      <Heading title="Role" />
      <Rows>
        <Row title={ROLE_NAMES[member.role]} detail={ROLE_MEANINGS[member.role]} />
      </Rows>
      <Callout
        kind="quiet"
        icon="information-circle-outline"
        text={
          isOnlyAdmin
            ? 'You’re the only administrator. Make someone else one before you step down or leave.'
            : 'Only an administrator can change roles.'
        }
      />
    </>
  );
}

export function MemberPage({ id }: { id: string }): ReactNode {
  const dates = useDates();
  return (
    <WithRecord collection={members} id={id}>
      {(member) => (
        <Page
          title={member.displayName}
          subtitle={`Joined ${dates.date(dayOf(member.joinedAt, dates.zone), 'long')}`}
          actions={<Avatar person={member} size={48} />}
        >
          <MemberBody member={member} />
        </Page>
      )}
    </WithRecord>
  );
}
