import { serverChoice } from '@porchlight/domain/account/serverChoice';
import { parseInput } from '@porchlight/domain/core/refusal';
import type { ReactNode } from 'react';
import { mustBeOurs } from '../../api/entrance';
import { Callout } from '../../components/Callout';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { useDevice, useGate } from '../../state/contexts';
import { useForm } from '../../state/useForm';

export function ServerSheet({ onClose }: { onClose(): void }): ReactNode {
  const device = useDevice();
  const gate = useGate();
  const hasDefault = device.defaultServer !== '';
  const form = useForm({ address: gate.chosenServer.getState() ?? '' }, async (typed) => {
    if (hasDefault && typed.address.trim() === '') return gate.chooseServer(null);
    const { address } = parseInput(serverChoice, typed);
    await mustBeOurs(device.connect(address, null));
    await gate.chooseServer(address);
  });
  return (
    <FormSheet title="Your own server" form={form} saveLabel="Use this server" onClose={onClose}>
      <Text tone="soft">If your family runs its own Porchlight server, enter its address.</Text>
      <Field
        label="Server address"
        placeholder="porchlight.example.com"
        hint={hasDefault ? 'Leave it empty to use the usual server.' : undefined}
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bind('address')}
      />
      {/^\s*http:/i.test(form.values.address) && (
        <Callout
          kind="warning"
          icon="lock-open-outline"
          text="Without https, others on the network can read your password, and your phone may refuse to connect."
        />
      )}
    </FormSheet>
  );
}
