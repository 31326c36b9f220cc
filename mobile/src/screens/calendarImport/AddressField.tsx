import type { ReactNode } from 'react';
import { Field } from '../../components/Field';
import type { FieldBinding } from '../../state/useForm';

export function AddressField(binding: FieldBinding<string>): ReactNode {
  return (
    <Field
      label="Secret address in iCal format"
      placeholder="https://calendar.google.com/…/basic.ics"
      hint="It stays on the server, where nobody can see it."
      inputMode="url"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      autoFocus
      {...binding}
    />
  );
}
