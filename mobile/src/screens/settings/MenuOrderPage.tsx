import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Pill } from '../../components/Chip';
import { EmptyView } from '../../components/EmptyView';
import { IconTile } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { MoveButtons } from '../../components/MoveButtons';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useMenu } from '../../navigation/menu';
import type { Section } from '../../navigation/section';
import { usePrefs } from '../../state/usePrefs';
import { useLook } from '../../theme/look';

export function MenuOrderPage(): ReactNode {
  const { hues } = useLook();
  const { tabs, underMore } = useMenu();
  const [{ menuOrder }, change] = usePrefs();
  const sections = [...tabs, ...underMore].filter(({ module }) => module !== null);
  // Modules that are closed to them here keep their order, for their other households.
  const reorder = (moved: Section[]): unknown =>
    change({ menuOrder: [...moved.flatMap(({ module }) => module ?? []), ...menuOrder] });
  const lastTab = sections.length - underMore.length - 1;
  function makeTab(section: Section): unknown {
    const others = sections.filter((other) => other !== section);
    return reorder([...others.slice(0, lastTab), section, ...others.slice(lastTab)]);
  }

  if (sections.length === 0) {
    return (
      <Page title="Menu order">
        <EmptyView icon="menu" title="Nothing to arrange" hint="An administrator can switch sections on for you." />
      </Page>
    );
  }
  return (
    <Page title="Menu order">
      <Text tone="soft">The first three are tabs, and the rest are under More. Tap one to make it a tab.</Text>
      <Rows>
        {sections.map((section, index) => (
          <Row
            key={section.module}
            leading={<IconTile name={section.icon} hue={hues[section.module ?? 'accent']} size={34} />}
            title={
              <Inline wraps>
                <Text type="strong">{section.title}</Text>
                {tabs.includes(section) && <Pill label="Tab" hue={hues.accent} />}
              </Inline>
            }
            label={`Make ${section.title} a tab`}
            onPress={tabs.includes(section) ? undefined : () => makeTab(section)}
            trailing={null}
            after={<MoveButtons name={section.title} items={sections} index={index} onChange={reorder} />}
          />
        ))}
      </Rows>
      {menuOrder.length > 0 && (
        <Button kind="plain" label="Use the usual order" onPress={() => change({ menuOrder: [] })} />
      )}
    </Page>
  );
}
