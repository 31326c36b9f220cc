import { spacedCode } from '@porchlight/domain/account/codes';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeRecoveryCode } from '../../api/account';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { PasswordField } from '../../components/Field';
import { Columns } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { toastProblem } from '../../components/toast';
import { useDevice, useEngine } from '../../state/contexts';
import { useProfile } from '../../state/spaceRecords';
import { useForm } from '../../state/useForm';
import { themed } from '../../theme/look';
import { radius, space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsCramped';

const useStyles = themed(({ colours }) => ({
  plate: {
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colours.accentTint,
  },
  code: { letterSpacing: 1 },
}));

const inTwoLines = (code: string): string => code.replace(/^(\S+ \S+) /, '$1\n');

/** Takes the password, and then shows the code. It is one sheet throughout, as iOS can't open one while another closes. */
export function RecoverySheet({ onClose }: { onClose(): void }): ReactNode {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const engine = useEngine();
  const { copy } = useDevice();
  const { hasRecoveryCode } = useProfile();
  const [code, setCode] = useState<string>();
  const [isCopied, setCopied] = useState(false);
  const form = useForm({ password: '' }, async (typed) => setCode(spacedCode(await makeRecoveryCode(engine, typed))));

  if (code === undefined) {
    const make = (
      <Button
        label={hasRecoveryCode ? 'Replace my code' : 'Make my code'}
        isBusy={form.isSaving}
        onPress={form.submit}
      />
    );
    return (
      <Sheet title="Recovery code" onClose={onClose} footer={make}>
        <Text tone="soft">
          {hasRecoveryCode
            ? 'You already have a code. If you’ve lost it, make a new one, and the old one will stop working.'
            : 'Porchlight sends no mail. If you ever forget your password, this code lets you choose a new one.'}
        </Text>
        <PasswordField
          label="Your password"
          autoFocus
          autoComplete="current-password"
          onSubmitEditing={() => void form.submit()}
          {...form.bind('password')}
        />
        <Callout kind="danger" text={form.problem} />
      </Sheet>
    );
  }
  const buttons = (
    <Columns>
      <Button
        kind="quiet"
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={isCopied ? 'Copied' : 'Copy'}
        onPress={() => copy(code).then(() => setCopied(true), toastProblem)}
      />
      <Button label="Done" onPress={onClose} />
    </Columns>
  );
  return (
    <Sheet title="Your recovery code" onClose={onClose} footer={buttons}>
      <View style={styles.plate}>
        <Text type="heading" tone="accent" isCentred selectable style={styles.code}>
          {isCramped ? inTwoLines(code) : code}
        </Text>
      </View>
      <Text tone="soft">
        Write it down or keep it in a password manager: it won’t be shown again. It works once, and anyone who has it
        can get into your account.
      </Text>
    </Sheet>
  );
}
