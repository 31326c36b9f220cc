import { MODULES } from '@porchlight/domain/core/modules';
import { householdActions } from '@porchlight/domain/households/actions';
import type { Member } from '@porchlight/domain/households/household';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button, RoundButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { go } from '../../navigation/go';
import { useAct } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useLeave } from '../households/useLeave';
import { Invitations } from './Invitations';
import { ROLE_NAMES } from './roleNames';

function standingOf({ role, allowedModules }: Member): string {
  return role === 'child' ? `Child · ${allowedModules.length} of ${MODULES.length} sections` : ROLE_NAMES[role];
}

export function MembersPage(): ReactNode {
  const { household, members, me } = useHousehold();
  const act = useAct();
  const leave = useLeave();
  const isAdmin = me.role === 'admin';
  return (
    <Page
      title="Members"
      subtitle={household.name}
      actions={
        isAdmin && (
          <RoundButton icon="settings-outline" label="Household settings" onPress={() => go('HouseholdSettings')} />
        )
      }
    >
      <Rows>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar person={member} size={44} />}
            title={member === me ? `${member.displayName} (you)` : member.displayName}
            detail={standingOf(member)}
            onPress={isAdmin ? () => go('Member', { id: member.id }) : undefined}
          />
        ))}
      </Rows>
      {isAdmin && (
        <>
          <Rows>
            <SwitchRow
              title="Approve children’s tasks"
              label="Approve children’s tasks"
              detail="New ones wait for an administrator"
              value={household.childTaskApproval}
              onChange={(childTaskApproval) => act(householdActions.edit, household.id, { childTaskApproval })}
            />
          </Rows>
          <Invitations />
        </>
      )}
      {members.length > 1 && <Button kind="danger" label="Leave household" onPress={leave} />}
    </Page>
  );
}
