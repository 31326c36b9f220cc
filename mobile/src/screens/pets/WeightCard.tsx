import { kilos, weightChange, type WeightEntry } from '@porchlight/domain/pets/weight';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { CHART_HEIGHT, WeightChart } from './WeightChart';

/** `weights` are newest first. */
export function WeightCard({ weights }: { weights: readonly WeightEntry[] }): ReactNode {
  const dates = useDates();
  const [width, setWidth] = useState(0);
  const [latest, previous] = weights;
  const earliest = weights.at(-1);
  if (!latest || !earliest) return null;
  const inWords = ({ kg, date }: WeightEntry): string => `${kilos(kg)} kg on ${dates.date(date, 'long')}`;
  return (
    <Card>
      <Inline wraps style={{ alignItems: 'baseline' }}>
        <Text type="title">{kilos(latest.kg)} kg</Text>
        <Text type="small" tone="soft">
          {previous ? `${weightChange(previous, latest)} since ${dates.date(previous.date)}` : 'First weigh-in'}
        </Text>
      </Inline>
      <View
        accessible
        role="img"
        aria-label={`Weight chart: ${previous ? `from ${inWords(earliest)} to ` : ''}${inWords(latest)}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: CHART_HEIGHT }}
      >
        {width > 0 && <WeightChart weights={weights} from={earliest.date} to={latest.date} width={width} />}
      </View>
    </Card>
  );
}
