import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Avatars } from '../../components/Avatar';
import { RoundButton } from '../../components/Button';
import { Card, Rows } from '../../components/Card';
import { Badge } from '../../components/Chip';
import { Facts } from '../../components/Facts';
import { IconTile } from '../../components/Icon';
import { Grid } from '../../components/layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useMenu } from '../../navigation/menu';
import type { Section } from '../../navigation/section';
import { useEngine } from '../../state/contexts';
import { useHousehold } from '../../state/household';
import { useLook } from '../../theme/look';
import { space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsCramped';
import { useIsWide } from '../../theme/useIsWide';

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.lg - 2, gap: space.sm },
  top: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'flex-start' },
});

function SectionCard({ section }: { section: Section }): ReactNode {
  const { hues } = useLook();
  return (
    <Card onPress={() => go(section.pages[0].name)} style={styles.card}>
      <View style={styles.top}>
        <IconTile name={section.icon} hue={hues[section.module ?? 'accent']} />
        <Badge count={section.useBadge?.() ?? 0} />
      </View>
      <View>
        <Text type="strong">{section.title}</Text>
        <Text type="small" tone="soft" lines={1}>
          {section.useSummary?.()}
        </Text>
      </View>
    </Card>
  );
}

function SectionRow({ section }: { section: Section }): ReactNode {
  const { hues } = useLook();
  return (
    <Row
      leading={<IconTile name={section.icon} hue={hues[section.module ?? 'accent']} />}
      title={section.title}
      detail={<Facts facts={[section.useSummary?.()]} />}
      trailing={<Badge count={section.useBadge?.() ?? 0} />}
      onPress={() => go(section.pages[0].name)}
    />
  );
}

/** A grid or, where its cards would cut their words short, a list. */
function Sections({ sections }: { sections: Section[] }): ReactNode {
  const isWide = useIsWide();
  return useIsCramped() ? (
    <Rows>
      {sections.map((section) => (
        <SectionRow key={section.title} section={section} />
      ))}
    </Rows>
  ) : (
    <Grid columns={isWide ? 3 : 2}>
      {sections.map((section) => (
        <SectionCard key={section.title} section={section} />
      ))}
    </Grid>
  );
}

export function MorePage(): ReactNode {
  const { household, members } = useHousehold();
  const { underMore } = useMenu();
  const unsent = useStore(
    useEngine().outbox.entries,
    (entries) => entries.filter(({ state }) => state !== 'answered').length,
  );
  return (
    <Page
      title="More"
      subtitle={household.name}
      actions={<RoundButton icon="settings-outline" label="Settings" onPress={() => go('Settings')} />}
    >
      {underMore.length > 0 && <Sections sections={underMore} />}
      <Rows>
        <Row
          leading={<Avatars people={members} most={4} />}
          title="Members"
          label="Members"
          onPress={() => go('Members')}
        />
        <Row icon="swap-horizontal" title="Switch household" onPress={() => go('Households')} />
        {unsent > 0 && (
          <Row
            icon="cloud-upload-outline"
            title="Unsent changes"
            value={String(unsent)}
            onPress={() => go('Changes')}
          />
        )}
      </Rows>
    </Page>
  );
}
