import type { ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { ColourPicker } from '../../components/ColourPicker';
import { Labelled } from '../../components/Labelled';
import { Stack } from '../../components/layout';
import { Page } from '../../components/Page';
import { ChoiceRow, Row } from '../../components/Row';
import { Segments, type Option } from '../../components/Segments';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { faceOf, type FontName } from '../../theme/fonts';
import { useLoadedFont } from '../../theme/LookProvider';
import { ACCENTS } from '../../theme/palette';
import { FONTS, TEXT_SIZES, THEMES } from './choices';
import { usePrefs } from '../home/usePrefs';

function FontSample({ value, label }: Option<FontName>): ReactNode {
  const font = useLoadedFont(value);
  return (
    <Text type="strong" style={font && faceOf(font, 'bold')}>
      {label}
    </Text>
  );
}

export function AppearancePage(): ReactNode {
  const [prefs, change] = usePrefs();
  return (
    <Page title="Appearance">
      <Labelled label="Theme">
        <Segments label="Theme" options={THEMES} value={prefs.theme} onChange={(theme) => change({ theme })} />
      </Labelled>
      <ColourPicker
        label="Accent colour"
        colours={ACCENTS}
        value={prefs.accent}
        onChange={(accent) => change({ accent })}
      />
      <Labelled label="Font">
        <Stack role="radiogroup" aria-label="Font">
          <Rows>
            {FONTS.map((option) => (
              <ChoiceRow
                key={option.value}
                title={<FontSample {...option} />}
                label={option.label}
                isChosen={option.value === prefs.font}
                onPress={() => change({ font: option.value })}
              />
            ))}
          </Rows>
        </Stack>
      </Labelled>
      <Labelled label="Text size">
        <Segments
          label="Text size"
          options={TEXT_SIZES}
          value={prefs.fontScale}
          onChange={(fontScale) => change({ fontScale })}
        />
      </Labelled>
      <Rows>
        <Row icon="menu" title="Menu order" onPress={() => go('MenuOrder')} />
        <Row icon="apps-outline" title="Home tiles" onPress={() => go('HomeTiles')} />
      </Rows>
    </Page>
  );
}
