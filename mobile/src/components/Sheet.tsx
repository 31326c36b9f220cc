import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldChecksContext, type FieldChecks } from '../state/fieldChecks';
import { themed } from '../theme/look';
import { pageWidth, radius, shadow, space } from '../theme/scale';
import { useIsWide } from '../theme/useIsWide';
import { RoundButton } from './Button';
import { EnterContext } from './Field';
import { Inline, layout } from './layout';
import { Scroller } from './Scroller';
import { SheetLayer } from './SheetLayer';
import { Text } from './Text';

const useStyles = themed(({ colours }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colours.scrim },
  panel: {
    width: '100%',
    maxWidth: pageWidth.form,
    maxHeight: '90%',
    backgroundColor: colours.card,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    boxShadow: shadow.floating,
  },
  floating: { borderRadius: radius.xl },
  head: { padding: space.lg, paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  edge: { height: 1, backgroundColor: colours.line },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
}));

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  checks?: FieldChecks;
}

/** Not a Pressable, which would be the first thing in the sheet to take the keyboard's focus. */
export function Backdrop({ onClose }: Pick<SheetProps, 'onClose'>): ReactNode {
  const press = Platform.OS === 'web' ? { onClick: onClose } : { onTouchEnd: onClose };
  return <View aria-hidden style={StyleSheet.absoluteFill} {...press} />;
}

export function SheetHead({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  return (
    <Inline gap="md" style={useStyles().head}>
      <Text role="heading" aria-level={2} type="heading" lines={3} style={layout.fill}>
        {title}
      </Text>
      <RoundButton icon="close" label="Close" onPress={onClose} />
    </Inline>
  );
}

/** When it is too long for the sheet, edges show that it scrolls. */
function SheetBody({ children }: Pick<SheetProps, 'children'>): ReactNode {
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const edge = needed > room + 1 && <View style={styles.edge} />;
  return (
    <>
      {edge}
      <Scroller
        style={styles.body}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setNeeded(height)}
      >
        {children}
      </Scroller>
      {edge}
    </>
  );
}

/** Open for as long as it is rendered. It rises from the bottom on a phone, and is centred on a wide screen. */
export function Sheet({ title, onClose, children, footer, checks }: SheetProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(space.huge));
  useEffect(() => {
    const rise = Animated.timing(drop, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [drop]);
  return (
    <SheetLayer title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && layout.centred]}>
        <Backdrop onClose={onClose} />
        <Animated.View
          style={[
            styles.panel,
            isWide && styles.floating,
            { paddingBottom: bottom + space.lg, transform: [{ translateY: drop }] },
          ]}
        >
          <SheetHead title={title} onClose={onClose} />
          <EnterContext value={undefined}>
            <FieldChecksContext value={checks}>
              <SheetBody>{children}</SheetBody>
            </FieldChecksContext>
          </EnterContext>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetLayer>
  );
}
