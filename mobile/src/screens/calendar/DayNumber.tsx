import type { Day } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { themed } from '../../theme/look';
import { radius, reach } from '../../theme/scale';

const useStyles = themed(({ colours, type }) => ({
  small: {
    ...layout.centred,
    alignSelf: 'center',
    minWidth: type.label.lineHeight + 5,
    height: type.label.lineHeight + 5,
    borderRadius: radius.pill,
  },
  large: { minWidth: type.subheading.lineHeight + 8, height: type.subheading.lineHeight + 8 },
  today: { backgroundColor: colours.accent },
  head: { ...layout.centred, minWidth: reach.least, minHeight: reach.least },
}));

export function DayNumber({ day, isLarge, isFaint }: { day: Day; isLarge?: boolean; isFaint?: boolean }): ReactNode {
  const styles = useStyles();
  const isToday = day === useDates().today;
  return (
    <View style={[styles.small, isLarge && styles.large, isToday && styles.today]}>
      <Text
        type={isLarge ? 'subheading' : isFaint ? 'small' : 'label'}
        tone={isToday ? 'onAccent' : isFaint ? 'faint' : 'ink'}
        allowFontScaling={false}
      >
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}

/** A weekday over its date, which opens that day. */
export function DayHead({ day, onPress }: { day: Day; onPress(day: Day): void }): ReactNode {
  const dates = useDates();
  return (
    <Tap label={dates.fullDate(day, 'long')} onPress={() => onPress(day)} style={useStyles().head}>
      <Text type="fine" tone="soft">
        {dates.weekday(day, 'short')}
      </Text>
      <DayNumber day={day} isLarge />
    </Tap>
  );
}
