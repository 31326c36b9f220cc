import { Refusal } from '@porchlight/domain/core/refusal';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Unreachable } from '../api/transport';
import { useIsKeyboardUp } from '../state/useIsKeyboardUp';
import { themed } from '../theme/look';
import { pageWidth, radius, reach, shadow, space } from '../theme/scale';
import { useIsCramped } from '../theme/useIsCramped';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { hasOpenSheet } from './SheetLayer';
import { speak } from './speak';
import { Tap } from './Tap';
import { Text } from './Text';

/** Clear of the tabs and the add button. */
const ABOVE_CONTROLS = 148;

export function toast(message: string, action?: ButtonAction): void {
  speak(message);
  Toast.show({
    type: 'done',
    text1: message,
    props: { action },
    position: 'bottom',
    visibilityTime: action ? 6000 : 3000,
  });
}

export function warn(message: string, action?: ButtonAction): void {
  speak(message);
  const position = hasOpenSheet() ? 'top' : 'bottom';
  Toast.show({ type: 'problem', text1: message, props: { action }, position, visibilityTime: 7000 });
}

export function wordsFor(error: unknown): string {
  if (error instanceof Refusal || error instanceof Unreachable) return error.message;
  console.error(error);
  return 'Something went wrong. Please try again.';
}

export function toastProblem(error: unknown): undefined {
  warn(wordsFor(error));
}

const useStyles = themed(({ colours }) => ({
  toast: {
    ...layout.inline,
    gap: space.sm,
    width: '92%',
    maxWidth: pageWidth.form,
    minHeight: reach.usual,
    paddingLeft: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colours.ink,
    boxShadow: shadow.floating,
  },
  words: { flexGrow: 1, flexBasis: 0, paddingVertical: space.md },
  wholeLine: { flexBasis: '80%', paddingBottom: 0, paddingRight: space.lg },
  action: {
    ...layout.centred,
    alignSelf: 'stretch',
    minHeight: reach.least,
    marginLeft: 'auto',
    paddingHorizontal: space.lg,
  },
}));

function ToastView({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ButtonAction }>): ReactNode {
  const styles = useStyles();
  const isStacked = useIsCramped() && action !== undefined && type === 'problem';
  if (!isVisible) return null;
  const press = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <View
      role={type === 'problem' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.toast, isStacked && layout.wrap]}
    >
      <Icon name={type === 'problem' ? 'alert-circle' : 'checkmark-circle'} tone="page" />
      <Text type="small" tone="page" style={[styles.words, isStacked && styles.wholeLine]}>
        {text1}
      </Text>
      <Tap label={action?.label ?? 'Dismiss'} onPress={press} style={styles.action}>
        {action ? (
          <Text type="strong" tone="page">
            {action.label}
          </Text>
        ) : (
          <Icon name="close" tone="page" />
        )}
      </Tap>
    </View>
  );
}

const draw = (params: ToastConfigParams<{ action?: ButtonAction }>): ReactNode => <ToastView {...params} />;
const KINDS = { done: draw, problem: draw };

export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  // The library keeps clear of the keyboard only on iOS.
  const keyboard = useIsKeyboardUp() && Keyboard.metrics()?.height;
  return (
    <Toast
      config={KINDS}
      type="done"
      topOffset={top + space.md}
      bottomOffset={bottom + (keyboard ? keyboard + space.md : ABOVE_CONTROLS)}
    />
  );
}
