import type { Ingredient } from '@porchlight/domain/recipes/recipe';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, layout, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../theme/useIsCramped';

const styles = StyleSheet.create({ amount: { maxWidth: '45%', flexShrink: 0, textAlign: 'right' } });

/** The amount goes beside the name, or under it where that would break words. */
export function IngredientWords({ name, qty, isScaled }: Ingredient & { isScaled?: boolean }): ReactNode {
  const isBeside = !useIsCramped();
  const Arrangement = isBeside ? Inline : Stack;
  return (
    <Arrangement gap={isBeside ? 'md' : 'xs'}>
      <Text style={isBeside && layout.fill}>{name}</Text>
      {qty !== null && (
        <Text type="strong" tone={isScaled ? 'accent' : 'ink'} style={isBeside && styles.amount}>
          {qty}
        </Text>
      )}
    </Arrangement>
  );
}
