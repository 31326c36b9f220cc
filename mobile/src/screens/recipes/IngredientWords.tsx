import type { Ingredient } from '@porchlight/domain/recipes/recipe';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, layout } from '../../components/layout';
import { Text } from '../../components/Text';

const styles = StyleSheet.create({ amount: { maxWidth: '45%', textAlign: 'right' } });

export function IngredientWords({ name, qty, isScaled }: Ingredient & { isScaled?: boolean }): ReactNode {
  return (
    <Inline gap="md">
      <Text style={layout.fill}>{name}</Text>
      <Text type="strong" tone={isScaled ? 'accent' : 'ink'} style={styles.amount}>
        {qty}
      </Text>
    </Inline>
  );
}
