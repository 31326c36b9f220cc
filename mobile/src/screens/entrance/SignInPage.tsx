import { useRef, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, type TextInput } from 'react-native';
import logo from '../../../assets/logo.png';
import { enter, type Entrance } from '../../api/online';
import type { Account } from '../../auth/gate';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EnterContext, Field, PasswordField } from '../../components/Field';
import { Stack } from '../../components/layout';
import { Segments, type Option } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useDevice, useGate } from '../../state/contexts';
import { useForm } from '../../state/useForm';
import { space } from '../../theme/scale';

const WAYS: Option<Entrance>[] = [
  { value: 'login', label: 'Sign in' },
  { value: 'signup', label: 'Create account' },
];

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.huge * 2,
  },
  logo: { width: 76, height: 76, marginBottom: space.sm },
});

export function SignInPage({ lapsed }: { lapsed?: Account }): ReactNode {
  const device = useDevice();
  const gate = useGate();
  const [way, setWay] = useState<Entrance>('login');
  const password = useRef<TextInput>(null);
  const isNew = way === 'signup';
  const server = lapsed?.server ?? device.defaultServer;
  const form = useForm({ displayName: '', email: lapsed?.user.email ?? '', password: '' }, async (typed) =>
    gate.admit({ ...(await enter(device.connect(server, null), way, typed)), server }),
  );

  function changeWay(next: Entrance): void {
    setWay(next);
    form.set(form.values);
  }

  return (
    <ScrollView role="main" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Stack gap="xs">
        <Image source={logo} aria-hidden style={styles.logo} />
        <Text role="heading" aria-level={1} type="display">
          Porchlight
        </Text>
        <Text tone="soft">Everything your household shares, in one place.</Text>
      </Stack>
      {lapsed && (
        <Callout
          kind="warning"
          lead="You’ve been signed out."
          text="Sign in again, and any changes waiting on this device will be sent."
        />
      )}
      <Segments label="Sign in or create an account" options={WAYS} value={way} onChange={changeWay} />
      <EnterContext value={() => (form.values.password === '' ? password.current?.focus() : form.submit())}>
        {isNew && (
          <Field label="Your name" autoComplete="given-name" autoCapitalize="words" {...form.bind('displayName')} />
        )}
        <Field
          label="Email"
          placeholder="you@example.com"
          hint={isNew ? 'We never send mail to it, so a child can use any address.' : undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bind('email')}
        />
        <PasswordField
          ref={password}
          label="Password"
          hint={isNew ? 'At least 8 characters.' : undefined}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          onSubmitEditing={() => void form.submit()}
          {...form.bind('password')}
        />
      </EnterContext>
      <Callout kind="danger" text={form.problem} />
      <Button label={isNew ? 'Create account' : 'Sign in'} isBusy={form.isSaving} onPress={form.submit} />
    </ScrollView>
  );
}
