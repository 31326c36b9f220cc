import type { Prefs } from '@porchlight/domain/account/profile';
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
import { usePrefs } from '../../state/usePrefs';
import { faceOf, type FontName } from '../../theme/fonts';
import { useLoadedFont } from '../../theme/LookProvider';
import { ACCENTS } from '../../theme/palette';

const THEMES: Option<Prefs['theme']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

const FONTS: Option<Prefs['font']>[] = [
  { value: 'rounded', label: 'Rounded' },
  { value: 'system', label: 'System' },
  { value: 'legible', label: 'Easy to read' },
  { value: 'serif', label: 'Serif' },
];

const TEXT_SIZES: Option<Prefs['fontScale']>[] = [
  { value: 0.9, label: 'Small' },
  { value: 1, label: 'Default' },
  { value: 1.2, label: 'Large' },
  { value: 1.4, label: 'Largest' },
];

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
