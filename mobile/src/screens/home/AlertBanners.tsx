import { DOSE_ANSWERS, withAnswer, type DeviceAlert } from '@porchlight/domain/alerts/alert';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/layout';
import { Row } from '../../components/Row';
import type { AlertTap, Banners } from '../../device/notifier/port';
import { appNavigation } from '../../navigation/go';
import { useDevice } from '../../state/contexts';
import { shadow, space } from '../../theme/scale';
import { KindMark } from './KindMark';

const MOST_SHOWN = 3;
const NEWS_SHOWN_MS = 6000;

const styles = StyleSheet.create({
  stack: { position: 'absolute', top: 0, right: 0, width: '100%', maxWidth: 440, zIndex: 2, pointerEvents: 'box-none' },
  banner: { margin: space.sm, marginBottom: 0, padding: 0, gap: 0, boxShadow: shadow.floating },
  answers: { padding: space.md, paddingTop: 0 },
});

interface Props {
  banners: Banners;
  onOpen(tap: AlertTap): void;
}

/** A reminder stays until it is dealt with, since nobody may be looking. News soon goes, as it is kept elsewhere. */
function AlertBanner({ alert, banners, onOpen }: Props & { alert: DeviceAlert }): ReactNode {
  const { notifier, clock } = useDevice();
  const { key, kind, title, body, link } = alert;
  useEffect(() => {
    if ('at' in alert) return;
    const leave = (): void => banners.setState((all) => all.filter((other) => other !== alert), true);
    const stops = [clock.after(NEWS_SHOWN_MS, leave), appNavigation.addListener('state', leave)];
    return () => stops.forEach((stop) => stop());
  }, [alert, banners, clock]);
  return (
    <View role="alert">
      <Card style={styles.banner}>
        <Row
          leading={<KindMark kind={kind} size={40} />}
          title={title}
          detail={body}
          trailing={null}
          onPress={() => onOpen(alert)}
          after={<IconButton icon="close" label="Dismiss" onPress={() => notifier.dismiss(key)} />}
        />
        {kind === 'dose' && (
          <View style={styles.answers}>
            <Columns gap="sm">
              {DOSE_ANSWERS.map(({ answer, label }) => (
                <Button
                  key={answer}
                  kind={answer === 'taken' ? 'primary' : 'quiet'}
                  label={label}
                  onPress={() => onOpen({ key, link: withAnswer(link, answer) })}
                />
              ))}
            </Columns>
          </View>
        )}
      </Card>
    </View>
  );
}

/** A browser's notifications, drawn in the page. */
export function AlertBanners(props: Props): ReactNode {
  const { notifier } = useDevice();
  const all = useStore(props.banners);
  return (
    <View style={styles.stack}>
      {all.slice(0, MOST_SHOWN).map((alert) => (
        <AlertBanner key={alert.key} alert={alert} {...props} />
      ))}
      {all.length > MOST_SHOWN && (
        <Card style={styles.banner}>
          <Button
            kind="plain"
            label={`Dismiss all ${all.length}`}
            onPress={() => Promise.all(all.map(({ key }) => notifier.dismiss(key)))}
          />
        </Card>
      )}
    </View>
  );
}
