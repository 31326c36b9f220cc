import { ALERT_KINDS, MODULE_OF_ALERT, type AlertKind } from '@porchlight/domain/alerts/alert';
import { groupBy } from '@porchlight/domain/core/lists';
import { mayOpen, type Actor } from '@porchlight/domain/core/modules';
import { memberships } from '@porchlight/domain/households/household';
import { Fragment, type ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { SwitchRow } from '../../components/SwitchRow';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';
import { switched, usePrefs } from '../../state/usePrefs';
import { KIND_LOOKS } from './alertKinds';
import { DeviceRows } from './DeviceAdvice';
import { KindMark } from './KindMark';

const REMINDER_KINDS: readonly AlertKind[] = ['task', 'event', 'dose', 'bin', 'vaccine'];

function canReach(kind: AlertKind, actor: Actor): boolean {
  return mayOpen(actor, MODULE_OF_ALERT[kind]) && (KIND_LOOKS[kind].role ?? actor.role) === actor.role;
}

export function AlertSettingsPage(): ReactNode {
  const [{ mutedAlerts }, change] = usePrefs();
  const everywhere = [useHousehold().me, ...useRecords(memberships)];
  const kinds = ALERT_KINDS.filter((kind) => everywhere.some((actor) => canReach(kind, actor)));
  const groups = groupBy(kinds, (kind) => (REMINDER_KINDS.includes(kind) ? 'Reminders' : 'Notices'));
  return (
    <Page title="Notifications" subtitle="In all your households">
      <DeviceRows />
      {[...groups].map(([heading, group]) => (
        <Fragment key={heading}>
          <Heading title={heading} />
          <Rows>
            {group.map((kind) => (
              <SwitchRow
                key={kind}
                title={KIND_LOOKS[kind].title}
                detail={KIND_LOOKS[kind].detail}
                leading={<KindMark kind={kind} />}
                value={!mutedAlerts.includes(kind)}
                onChange={(isOn) => change({ mutedAlerts: switched(mutedAlerts, kind, isOn) })}
              />
            ))}
          </Rows>
        </Fragment>
      ))}
    </Page>
  );
}
