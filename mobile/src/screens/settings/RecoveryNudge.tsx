import { WEEK } from '@porchlight/domain/time/zones';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useDates } from '../../state/dates';
import { useProfile } from '../../state/spaceRecords';
import { useRemembered } from '../../state/useRemembered';
import { useLook } from '../../theme/look';
import { RecoverySheet } from './RecoverySheet';

const QUIET_FOR = 2 * WEEK;

/** Suggests a recovery code until the person has one. */
export function RecoveryNudge(): ReactNode {
  const { hues } = useLook();
  const { now } = useDates();
  const { hasRecoveryCode } = useProfile();
  const [quietUntil, setQuietUntil] = useRemembered('recovery-nudge', 0);
  const [isMaking, setMaking] = useState(false);
  return (
    <>
      {!hasRecoveryCode && now >= quietUntil && (
        <Rows>
          <Row
            leading={<IconTile name="key" hue={hues.quiet} />}
            title="Make a recovery code"
            detail="In case you forget your password"
            trailing={null}
            after={
              <IconButton
                icon="close"
                label="Remind me about a recovery code later"
                onPress={() => setQuietUntil(now + QUIET_FOR)}
              />
            }
            onPress={() => setMaking(true)}
          />
        </Rows>
      )}
      {isMaking && <RecoverySheet onClose={() => setMaking(false)} />}
    </>
  );
}
