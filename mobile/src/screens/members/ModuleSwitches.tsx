import { MODULES, type ModuleName } from '@porchlight/domain/core/modules';
import { shorten } from '@porchlight/domain/core/text';
import type { Member } from '@porchlight/domain/households/household';
import type { ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useMenu } from '../../navigation/menu';
import { useLook } from '../../theme/look';

/** The one module with no place in the menu. */
const MOOD = { title: 'Mood', icon: 'happy' } as const;

interface Props {
  child: Member;
  onChange(allowed: ModuleName[]): unknown;
}

/** For an administrator, whose menu has every section. */
export function ModuleSwitches({ child: { displayName, allowedModules }, onChange }: Props): ReactNode {
  const { hues } = useLook();
  const { tabs, underMore } = useMenu();
  return (
    <>
      <Heading title={`What ${shorten(displayName, 14)} can open`}>
        <Text type="label" tone="soft">
          {allowedModules.length} of {MODULES.length}
        </Text>
      </Heading>
      <Rows>
        {MODULES.map((module) => {
          const { title, icon } = [...tabs, ...underMore].find((section) => section.module === module) ?? MOOD;
          const others = allowedModules.filter((other) => other !== module);
          return (
            <SwitchRow
              key={module}
              leading={<IconTile name={icon} hue={hues[module]} size={34} />}
              title={title}
              label={title}
              value={allowedModules.includes(module)}
              onChange={(isAllowed) => onChange(isAllowed ? [...others, module] : others)}
            />
          );
        })}
      </Rows>
    </>
  );
}
