import { spacedCode } from '@porchlight/domain/account/codes';
import type { ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { toast, toastProblem } from '../../components/toast';
import { useDates } from '../../state/dates';
import { useIsCramped } from '../../theme/useIsCramped';
import { InviteCard } from './InviteCard';
import { ROLE_NAMES } from './roleNames';
import { useInvites } from './useInvites';

export function Invitations(): ReactNode {
  const invites = useInvites();
  const dates = useDates();
  const isCramped = useIsCramped();

  async function revoke(code: string): Promise<void> {
    const message = 'Nobody else will be able to join with it. Anyone who already has will stay.';
    if (await confirmFirst(`Revoke ${spacedCode(code)}?`, message, 'Revoke invite'))
      await invites.revoke(code).then(() => toast('Invite revoked'), toastProblem);
  }

  return (
    <>
      <InviteCard {...invites} />
      {invites.open.length > 0 && (
        <>
          <Heading title="Open invites" />
          <Rows>
            {invites.open.map(({ code, role, expiresAt }) => (
              <Stack key={code} role="group" aria-label={`Invite ${spacedCode(code)}`}>
                <Row
                  icon={isCramped ? undefined : 'key-outline'}
                  title={spacedCode(code)}
                  detail={`${ROLE_NAMES[role]} · Ends ${dates.day(expiresAt)}`}
                  after={<Button kind="danger" label="Revoke" onPress={() => revoke(code)} />}
                />
              </Stack>
            ))}
          </Rows>
        </>
      )}
    </>
  );
}
