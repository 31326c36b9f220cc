import { loyaltyCards, type LoyaltyCard } from '@porchlight/domain/cards/card';
import { mayChange } from '@porchlight/domain/core/action';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '../../components/Button';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { WithRecord } from '../../components/WithRecord';
import { go } from '../../navigation/go';
import { useDevice } from '../../state/contexts';
import { useHousehold } from '../../state/household';
import { useCopy } from '../../state/useCopy';
import { useKeepAwake, useScreenHold } from '../../state/useKeepAwake';
import { cardGround, PRINT } from '../../theme/cardColours';
import { radius, shadow, space, type TypeName } from '../../theme/scale';
import { BarcodeView } from './BarcodeView';

/** The largest type that keeps a number on one line. The longest codes are links and tokens, which nobody reads out. */
function typeFor({ length }: string): TypeName {
  return length <= 20 ? 'heading' : length <= 28 ? 'strong' : 'small';
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, boxShadow: shadow.lifted, overflow: 'hidden' },
  band: { paddingHorizontal: space.xl, paddingVertical: space.xl - 2, gap: 2 },
  paper: { backgroundColor: PRINT.paper, paddingTop: space.xxl, paddingBottom: space.xl, gap: space.lg },
  number: { paddingHorizontal: space.lg, letterSpacing: 1 },
});

export function CardAtTheTill({ card }: { card: LoyaltyCard }): ReactNode {
  const { id, store, code, format, colour, shared, ownerId } = card;
  const { display } = useDevice();
  const copy = useCopy();
  const { me, person } = useHousehold();
  useKeepAwake();
  useScreenHold(display.brighten);
  const edit = mayChange(me, loyaltyCards, card) && (
    <RoundButton icon="create-outline" label="Edit card" onPress={() => go('EditCard', { id })} />
  );
  return (
    <Page title="" width="form" actions={edit}>
      <View style={styles.card}>
        <View style={[styles.band, { backgroundColor: cardGround(colour) }]}>
          <Text role="heading" aria-level={1} type="title" colour={PRINT.paper} lines={2}>
            {store}
          </Text>
          <Text type="small" colour={PRINT.paper} lines={1}>
            {shared ? `Shared by ${ownerId === me.id ? 'you' : person(ownerId)?.displayName}` : 'Only you can see this'}
          </Text>
        </View>
        <View style={styles.paper}>
          <BarcodeView use="till" format={format} code={code} />
          <Text selectable isCentred type={typeFor(code)} colour={PRINT.ink} lines={4} style={styles.number}>
            {code}
          </Text>
        </View>
      </View>
      <Button kind="plain" icon="copy-outline" label="Copy the number" onPress={() => copy(code, 'Number copied')} />
      {!display.brighten && (
        <Text type="small" tone="faint" isCentred>
          If it won’t scan, turn up your screen’s brightness.
        </Text>
      )}
    </Page>
  );
}

export function CardPage({ id }: { id: string }): ReactNode {
  return (
    <WithRecord collection={loyaltyCards} id={id}>
      {(card) => <CardAtTheTill card={card} />}
    </WithRecord>
  );
}
