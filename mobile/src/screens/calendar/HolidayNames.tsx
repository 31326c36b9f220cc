import type { Holiday } from '@porchlight/domain/calendar/holidays';
import { unique } from '@porchlight/domain/core/lists';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/scale';

const styles = StyleSheet.create({ line: { paddingVertical: space.xs, paddingHorizontal: 2 } });

/** A day's public holidays, as a quiet line. Nothing, if it has none. */
export function HolidayNames({ holidays, isNarrow }: { holidays?: readonly Holiday[]; isNarrow?: boolean }): ReactNode {
  if (!holidays) return null;
  return (
    <Inline gap={isNarrow ? 'xs' : 'sm'} style={styles.line}>
      <Icon name="flag-outline" size={isNarrow ? 12 : 15} label="Public holiday" />
      <Text type={isNarrow ? 'tag' : 'label'} tone="soft">
        {unique(holidays.map(({ name }) => name)).join(' · ')}
      </Text>
    </Inline>
  );
}
