import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/look';
import { space } from '../theme/scale';
import { Inline, layout } from './layout';
import { Text } from './Text';

const styles = StyleSheet.create({ heading: { paddingTop: space.xs, paddingHorizontal: 2, marginBottom: -space.xs } });

/** Heads a part of a page. Its children sit at the right. */
export function Heading({ title, tone, children }: { title: string; tone?: Tone; children?: ReactNode }): ReactNode {
  return (
    <Inline gap="md" style={styles.heading}>
      <Text role="heading" aria-level={2} type="subheading" tone={tone} lines={2} style={layout.fill}>
        {title}
      </Text>
      {children}
    </Inline>
  );
}
