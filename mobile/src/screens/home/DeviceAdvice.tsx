import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ask } from '../../components/ask';
import { Button, IconButton, LinkButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { toastProblem } from '../../components/toast';
import type { NotifyPermission } from '../../device/notifier/port';
import { bellringerFor, HAS_ASKED, PERMISSION } from '../../notifications/bellringer';
import { useDevice, useVisit } from '../../state/contexts';
import { useRemembered } from '../../state/useRemembered';
import { space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsCramped';

/** Something that this device needs before reminders can be relied on. */
interface Advice {
  name: 'permission' | 'alarms';
  icon: IconName;
  title: string;
  detail: string;
  label: string;
  follow(): Promise<unknown>;
}

const styles = StyleSheet.create({ close: { margin: -space.md, marginLeft: -space.sm } });

function useAdvice(): { advice?: Advice; permission: NotifyPermission | null } {
  const device = useDevice();
  const ringer = bellringerFor(device, useVisit());
  const [permission] = useRemembered<NotifyPermission | null>(PERMISSION, null);
  const { banners, openSettings = explainSiteSettings, openAlarmSettings } = device.notifier;

  async function explainSiteSettings(): Promise<void> {
    const message = 'Press the icon to the left of this page’s address, find Notifications, and choose Allow.';
    await ask({ title: 'Allow notifications', message, answers: [], cancelLabel: 'Done' });
    await ringer.catchUp();
  }

  if (permission === 'askable' || permission === 'refused') {
    const advice: Advice = {
      name: 'permission',
      icon: 'notifications-off-outline',
      title: 'Notifications are off',
      detail: banners ? 'Reminders show only on this page.' : 'Reminders can’t reach you.',
      label: permission === 'refused' && !banners ? 'Open settings' : 'Turn on',
      follow: permission === 'refused' ? openSettings : () => ringer.askPermission(),
    };
    return { advice, permission };
  }
  if (permission !== 'granted' || !openAlarmSettings) return { permission };
  // Android doesn't tell us whether this is allowed already.
  const advice: Advice = {
    name: 'alarms',
    icon: 'alarm-outline',
    title: 'Get reminders on time',
    detail: 'Android may delay them unless Alarms & reminders is allowed.',
    label: 'Allow',
    follow: () => openAlarmSettings().then(() => ringer.rebookAll()),
  };
  return { advice, permission };
}

/** For Home, until it is followed or put away. */
export function DeviceWarning(): ReactNode {
  const { advice, permission } = useAdvice();
  const isCramped = useIsCramped();
  const [hasAsked] = useRemembered(HAS_ASKED, false);
  const [isPutAway, setPutAway] = useRemembered(`alerts.putAway.${advice?.name}`, false);
  if (!advice || isPutAway || (permission === 'askable' && !hasAsked)) return null;
  const { name, icon, title, detail, label, follow } = advice;
  const action = { label, onPress: () => follow().then(() => setPutAway(name === 'alarms'), toastProblem) };
  return (
    <Stack gap="xs">
      <Callout kind="warning" icon={icon} lead={`${title}.`} text={detail}>
        {!isCramped && <LinkButton {...action} />}
        <IconButton
          icon="close"
          tone="warning"
          label="Hide this warning"
          style={styles.close}
          onPress={() => setPutAway(true)}
        />
      </Callout>
      {isCramped && <Button kind="quiet" {...action} />}
    </Stack>
  );
}

/** For the settings, where it is always to be found. */
export function DeviceRows(): ReactNode {
  const { advice } = useAdvice();
  const { banners } = useDevice().notifier;
  return (
    <>
      {advice && (
        <Rows>
          <Row
            icon={advice.icon}
            tone={advice.name === 'permission' ? 'warning' : undefined}
            title={advice.title}
            detail={advice.detail}
            onPress={() => advice.follow().catch(toastProblem)}
          />
        </Rows>
      )}
      <Callout
        kind="quiet"
        icon="information-circle-outline"
        text={
          banners
            ? 'In a browser, reminders and notices come only while Porchlight is open in a tab.'
            : 'Reminders come even when the app is closed. Notices can then be late.'
        }
      />
    </>
  );
}
