import type { ReactNode } from 'react';
import { useHousehold } from '../state/household';
import type { FieldBinding } from '../state/useForm';
import { Avatar } from './Avatar';
import { Chip } from './Chip';
import { Labelled } from './Labelled';
import { Inline } from './layout';

/** The value keeps the order in which people were chosen. */
export function PeoplePicker({ label, value, onChange, error }: FieldBinding<string[]> & { label: string }): ReactNode {
  const { members } = useHousehold();
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <Labelled label={label} error={error}>
      <Inline wraps role="group" aria-label={label}>
        {members.map((member) => (
          <Chip
            key={member.id}
            label={member.displayName}
            leading={<Avatar person={member} size={26} />}
            isChosen={value.includes(member.id)}
            onPress={() => toggle(member.id)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}
