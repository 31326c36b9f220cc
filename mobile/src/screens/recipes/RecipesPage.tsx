import { listed } from '@porchlight/domain/core/text';
import { recipes, type Recipe } from '@porchlight/domain/recipes/recipe';
import { findRecipes, foundBy } from '@porchlight/domain/recipes/searching';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyView, NoMatches, Skeleton } from '../../components/EmptyView';
import { Facts } from '../../components/Facts';
import { SearchField } from '../../components/Field';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { TileGrid, useTileColumns } from '../../components/TileGrid';
import { go } from '../../navigation/go';
import { useIsLoading, useRecords } from '../../state/records';
import { useQuery } from '../../state/useQuery';
import { space } from '../../theme/scale';
import { DishPicture } from './DishPicture';
import { useRecipeSummary } from './useRecipeSummary';

const ADD = { label: 'Add recipe', onPress: () => go('NewRecipe') };

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0 },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  banner: { aspectRatio: 5 / 2 },
  words: { padding: space.md, paddingTop: space.sm + 2, gap: 2 },
});

function RecipeCard({ recipe, query }: { recipe: Recipe; query: string }): ReactNode {
  const matched = query === '' ? [] : foundBy(recipe, query);
  return (
    <Card style={styles.card} onPress={() => go('Recipe', { id: recipe.id })}>
      <DishPicture of={recipe} plateSize={80} style={[styles.picture, useTileColumns() === 1 && styles.banner]} />
      <View style={styles.words}>
        <Text type="strong" lines={3}>
          {recipe.title}
        </Text>
        <Facts
          facts={[
            matched.length > 0 ? `With ${listed(matched).toLowerCase()}` : `Serves ${recipe.servings}`,
            recipe.visibility === 'personal' && { icon: 'lock-closed', text: 'Only\u00a0you' },
          ]}
        />
      </View>
    </Card>
  );
}

function RecipeGrid({ all }: { all: readonly Recipe[] }): ReactNode {
  const [query, search] = useQuery();
  const found = useMemo(() => findRecipes(all, query), [all, query]);
  return (
    <TileGrid
      items={found}
      renderItem={(recipe) => <RecipeCard recipe={recipe} query={query} />}
      rowsInView={4}
      header={<SearchField label="Search recipes" placeholder="Title or ingredient" {...search} />}
      empty={<NoMatches />}
    />
  );
}

export function RecipesPage(): ReactNode {
  const all = useRecords(recipes);
  const isLoading = useIsLoading(recipes);
  const summary = useRecipeSummary();
  if (all.length > 0) {
    return (
      <Page title="Recipes" subtitle={summary} add={ADD} isFixed>
        <RecipeGrid all={all} />
      </Page>
    );
  }
  const hint = 'Start with the one everybody asks for.';
  return (
    <Page title="Recipes">
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyView icon="restaurant" hue="recipes" title="No recipes yet" hint={hint} action={ADD} />
      )}
    </Page>
  );
}
