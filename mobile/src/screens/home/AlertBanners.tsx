import { DOSE_ANSWERS, withAnswer, type DeviceAlert } from '@porchlight/domain/alerts/alert';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/layout';
import { Row } from '../../components/Row';
import type { AlertTap, Banners } from '../../device/notifier/port';
import { appNavigation } from '../../navigation/go';
import { useDevice } from '../../state/contexts';
import { themed } from '../../theme/look';
import { pageWidth, shadow, space } from '../../theme/scale';
import { useSingleTap } from '../medication/useSingleTap';
import { KindMark } from './KindMark';

const MOST_SHOWN = 3;
const NEWS_SHOWN_MS = 6000;

const useStyles = themed(({ colours }) => ({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: '100%',
    maxWidth: 440,
    maxHeight: '70%',
    padding: space.sm,
    zIndex: 2,
  },
  band: { maxHeight: '40%', alignItems: 'center', padding: space.sm, backgroundColor: colours.accentTint },
  panel: { flexShrink: 1, width: '100%', maxWidth: pageWidth.form, padding: 0, borderColor: colours.accent },
  floating: { borderWidth: 2, boxShadow: shadow.floating },
  banner: { borderColor: colours.line, borderTopWidth: 1, marginTop: -1 },
  answers: { padding: space.md, paddingTop: 0 },
}));

interface Props {
  banners: Banners;
  onOpen(tap: AlertTap): void;
}

/** A reminder stays until it is dealt with, since nobody may be looking. News soon goes, as it is kept elsewhere. */
function AlertBanner({ alert, banners, onOpen }: Props & { alert: DeviceAlert }): ReactNode {
  const styles = useStyles();
  const { notifier, clock } = useDevice();
  const once = useSingleTap();
  const { key, kind, title, body, link } = alert;
  useEffect(() => {
    if ('at' in alert) return;
    const leave = (): void => banners.setState((all) => all.filter((other) => other !== alert), true);
    const stops = [clock.after(NEWS_SHOWN_MS, leave), appNavigation.addListener('state', leave)];
    return () => stops.forEach((stop) => stop());
  }, [alert, banners, clock]);
  return (
    <View role="alert" style={styles.banner}>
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
                onPress={() => once(() => onOpen({ key, link: withAnswer(link, answer) }))}
              />
            ))}
          </Columns>
        </View>
      )}
    </View>
  );
}

/** A browser's notifications. News floats over the page. A reminder stays, so the page makes room for it. */
export function AlertBanners(props: Props): ReactNode {
  const { notifier } = useDevice();
  const all = useStore(props.banners);
  const styles = useStyles();
  const dismissAll = (): unknown => Promise.all(all.map(({ key }) => notifier.dismiss(key)));
  if (all.length === 0) return null;
  const stays = all.some((alert) => 'at' in alert);
  const dosesFirst = [...all].sort((a, b) => Number(b.kind === 'dose') - Number(a.kind === 'dose'));
  return (
    <View style={stays ? styles.band : styles.corner}>
      <Card style={[styles.panel, !stays && styles.floating]}>
        <ScrollView>
          {dosesFirst.slice(0, MOST_SHOWN).map((alert) => (
            <AlertBanner key={alert.key} alert={alert} {...props} />
          ))}
          {all.length >= MOST_SHOWN && (
            <View style={styles.banner}>
              <Button kind="plain" label={`Dismiss all ${all.length}`} onPress={dismissAll} />
            </View>
          )}
        </ScrollView>
      </Card>
    </View>
  );
}
