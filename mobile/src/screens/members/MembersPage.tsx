import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Rows } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { useHousehold } from '../../state/household';
import { InviteCard } from './InviteCard';
import { ROLE_NAMES } from './roleNames';

export function MembersPage(): ReactNode {
  const { household, members, me } = useHousehold();
  return (
    <Page title="Members" subtitle={household.name}>
      <Rows>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar person={member} size={44} />}
            title={member === me ? `${member.displayName} (you)` : member.displayName}
            detail={ROLE_NAMES[member.role]}
          />
        ))}
      </Rows>
      {me.role === 'admin' && (
        <>
          <Heading title="Invite someone" />
          <InviteCard />
        </>
      )}
    </Page>
  );
}
