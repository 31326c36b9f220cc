import { useRef, useState, type ReactNode } from 'react';
import { Image, Platform, ScrollView, StyleSheet, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import logo from '../../../assets/logo.png';
import { enter, type Entrance } from '../../api/entrance';
import type { Account } from '../../auth/gate';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EnterContext, Field, PasswordField } from '../../components/Field';
import { layout, Stack } from '../../components/layout';
import { Segments, type Option } from '../../components/Segments';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { AndroidBack } from '../../navigation/AndroidBack';
import { useDevice, useGate } from '../../state/contexts';
import { useForm } from '../../state/useForm';
import { reach, space } from '../../theme/scale';
import { ServerSheet } from './ServerSheet';

const WAY_NAMES: Record<Entrance, string> = { login: 'Sign in', signup: 'Create account', recover: 'Set new password' };
const TABS: Option<Entrance>[] = (['login', 'signup'] as const).map((value) => ({ value, label: WAY_NAMES[value] }));

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.huge,
  },
  logo: { width: 76, height: 76, marginBottom: space.sm },
  server: { ...layout.centred, minHeight: reach.least },
});

export function SignInPage({ lapsed }: { lapsed?: Account }): ReactNode {
  const device = useDevice();
  const gate = useGate();
  const server = useStore(gate.chosenServer) ?? device.defaultServer;
  const [way, setWay] = useState<Entrance>('login');
  const [isChoosingServer, setChoosingServer] = useState(false);
  const [email, code, password] = [useRef<TextInput>(null), useRef<TextInput>(null), useRef<TextInput>(null)];
  const form = useForm(
    { displayName: '', email: lapsed?.user.email ?? '', password: '', code: '', newPassword: '' },
    async (typed) => gate.admit({ ...(await enter(device.connect(server, null), way, typed)), server }),
  );
  const isRecovering = way === 'recover';
  const secret = isRecovering ? 'newPassword' : 'password';
  // A phone build may come with no server of its own.
  const submit = (): unknown => (server === '' ? setChoosingServer(true) : form.submit());

  function moveOn(): unknown {
    if (form.values.email === '') return email.current?.focus();
    if (isRecovering && form.values.code === '') return code.current?.focus();
    return form.values[secret] === '' ? password.current?.focus() : submit();
  }

  function changeWay(next: Entrance): void {
    setWay(next);
    form.set(form.values);
  }

  return (
    <ScrollView role="main" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Stack gap="xs">
        <Image source={logo} aria-hidden style={styles.logo} />
        <Text role="heading" aria-level={1} type="display">
          {isRecovering ? 'Get back in' : 'Porchlight'}
        </Text>
        <Text tone="soft">
          {isRecovering
            ? 'Use your recovery code to choose a new password.'
            : 'Everything your household shares, in one place.'}
        </Text>
      </Stack>
      {lapsed && !isRecovering && (
        <Callout
          kind="warning"
          lead="You’ve been signed out."
          text="Sign in again, and any changes waiting on this device will be sent."
        />
      )}
      {!isRecovering && (
        <Segments label="Sign in or create an account" options={TABS} value={way} onChange={changeWay} />
      )}
      <EnterContext value={moveOn}>
        {way === 'signup' && (
          <Field label="Your name" autoComplete="given-name" autoCapitalize="words" {...form.bind('displayName')} />
        )}
        <Field
          ref={email}
          label="Email"
          placeholder="you@example.com"
          hint={way === 'signup' ? 'We never send mail to it, so a child can use any address.' : undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bind('email')}
        />
        {isRecovering && (
          <Field
            ref={code}
            label="Recovery code"
            hint="No code? Whoever runs your Porchlight server can make you one."
            autoComplete="off"
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.bind('code')}
          />
        )}
        <PasswordField
          ref={password}
          label={isRecovering ? 'New password' : 'Password'}
          hint={way === 'login' ? undefined : 'At least 8 characters.'}
          autoComplete={way === 'login' ? 'current-password' : 'new-password'}
          onSubmitEditing={() => void submit()}
          {...form.bind(secret)}
        />
      </EnterContext>
      <Callout kind="danger" text={form.problem} />
      <Stack gap="sm">
        <Button label={WAY_NAMES[way]} isBusy={form.isSaving} onPress={submit} />
        {way === 'login' && <Button kind="plain" label="Forgot your password?" onPress={() => changeWay('recover')} />}
        {isRecovering && <Button kind="plain" label="I remember it" onPress={() => changeWay('login')} />}
        {/* A browser can reach only the server that it came from. */}
        {Platform.OS !== 'web' && (
          <Tap onPress={() => setChoosingServer(true)} style={styles.server}>
            <Text type="small" tone="faint" lines={1}>
              {server === device.defaultServer ? 'Use your own server' : `Server: ${server.replace('https://', '')}`}
            </Text>
          </Tap>
        )}
      </Stack>
      {isRecovering && <AndroidBack onBack={() => changeWay('login')} />}
      {isChoosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
    </ScrollView>
  );
}
