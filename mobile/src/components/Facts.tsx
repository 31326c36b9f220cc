import { Fragment, type ReactNode } from 'react';
import { useLook, type Tone } from '../theme/look';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type Fact = { text: string; icon?: IconName; tone?: Tone } | string | null | undefined | false;

/** A row's second line: short facts with dots between them. Those that are absent are left out. */
export function Facts({ facts, lines = 2 }: { facts: Fact[]; lines?: number }): ReactNode {
  const { type } = useLook();
  const shown = facts.flatMap((fact) => (fact ? (typeof fact === 'string' ? { text: fact } : fact) : []));
  if (shown.length === 0) return null;
  return (
    <Text type="small" tone="soft" lines={lines}>
      {shown.map(({ text, icon, tone }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {icon && (
            <>
              <Icon name={icon} size={type.small.fontSize - 1} tone={tone} />
              {'\u00a0'}
            </>
          )}
          {tone ? (
            <Text type="label" tone={tone}>
              {text}
            </Text>
          ) : (
            text
          )}
        </Fragment>
      ))}
    </Text>
  );
}
