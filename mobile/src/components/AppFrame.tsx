import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../theme/look';
import { QuestionHost } from './ask';
import { layout } from './layout';
import { PageBoundary } from './PageBoundary';
import { NOTES_PRESSES, TapShield } from './TapShield';
import { ToastHost } from './toast';

/** Keeps every page clear of the status bar and the keyboard, and hosts what floats above them. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: useLook().colours.page, overflow: 'hidden' }]} {...NOTES_PRESSES}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <PageBoundary>{children}</PageBoundary>
      </KeyboardAvoidingView>
      <QuestionHost />
      <ToastHost />
      <TapShield />
    </View>
  );
}
