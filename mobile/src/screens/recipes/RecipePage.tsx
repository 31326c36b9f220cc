import { mayChange } from '@porchlight/domain/core/action';
import { mayOpen } from '@porchlight/domain/core/modules';
import { isSubheading } from '@porchlight/domain/recipes/groceries';
import { RECIPE_LIMITS, recipes, type Recipe } from '@porchlight/domain/recipes/recipe';
import { ingredientsFor } from '@porchlight/domain/recipes/scaling';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { briefly } from '../../components/briefly';
import { Button, LinkButton, RoundButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { Facts } from '../../components/Facts';
import { Heading } from '../../components/Heading';
import { Columns, Stack } from '../../components/layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { WithRecord } from '../../components/WithRecord';
import { go } from '../../navigation/go';
import { usePhotoId } from '../../photos/usePhotos';
import { useHousehold } from '../../state/household';
import { useKeepAwake } from '../../state/useKeepAwake';
import { radius, space } from '../../theme/scale';
import { DishPicture } from './DishPicture';
import { GroceriesSheet } from './GroceriesSheet';
import { IngredientWords } from './IngredientWords';
import { Method } from './Method';

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 9, maxHeight: 300, borderRadius: radius.lg },
  ingredient: { paddingVertical: space.sm + 2, paddingHorizontal: space.lg - 2 },
  subheading: { paddingTop: space.lg, paddingBottom: space.sm, paddingHorizontal: space.lg - 2 },
  cloth: { height: 120, borderRadius: radius.lg },
});

function ScaledIngredients({ recipe }: { recipe: Recipe }): ReactNode {
  const { me } = useHousehold();
  const [wanted, setWanted] = useState<number>();
  const [isShopping, setShopping] = useState(false);
  const servings = wanted ?? recipe.servings;
  const scaled = ingredientsFor(recipe, servings);
  return (
    <Stack>
      <Heading title="Ingredients">
        {servings !== recipe.servings && (
          <LinkButton label={`Reset to ${recipe.servings}`} onPress={() => setWanted(undefined)} />
        )}
      </Heading>
      <Rows>
        <Row
          title={
            <Stepper
              text={`Serves ${servings}`}
              noun="servings"
              value={servings}
              most={RECIPE_LIMITS.servings}
              onChange={setWanted}
            />
          }
        />
        {scaled.map((ingredient, index) =>
          isSubheading(ingredient) ? (
            <Text key={index} role="heading" aria-level={3} type="label" tone="soft" style={styles.subheading}>
              {ingredient.name.replace(/:$/, '')}
            </Text>
          ) : (
            <View key={index} accessible style={styles.ingredient}>
              <IngredientWords {...ingredient} isScaled={ingredient.qty !== recipe.ingredients[index]?.qty} />
            </View>
          ),
        )}
      </Rows>
      {mayOpen(me, 'shopping') && (
        <Button icon="cart-outline" label="Add ingredients to shopping" onPress={() => setShopping(true)} />
      )}
      {isShopping && <GroceriesSheet ingredients={scaled} servings={servings} onClose={() => setShopping(false)} />}
    </Stack>
  );
}

function RecipeReader({ recipe }: { recipe: Recipe }): ReactNode {
  useKeepAwake();
  const { me, person } = useHousehold();
  const hasPhoto = usePhotoId(recipe) !== undefined;
  const { id, title, servings, ingredients, steps, visibility, ownerId } = recipe;
  const edit = mayChange(me, recipes, recipe)
    ? ({ icon: 'create-outline', label: 'Edit recipe', onPress: () => go('EditRecipe', { id }) } as const)
    : undefined;
  const addedBy = `Added by ${ownerId === me.id ? 'you' : briefly(person(ownerId)?.displayName ?? 'someone else')}`;
  const about = (
    <Facts
      facts={[
        visibility === 'personal' ? { icon: 'lock-closed', text: 'Only you can see this' } : addedBy,
        ingredients.length === 0 && `Serves ${servings}`,
      ]}
    />
  );
  return (
    <Page title={title} subtitle={about} actions={edit && <RoundButton {...edit} />}>
      <DishPicture
        of={recipe}
        label={`Photo of ${title}`}
        plateSize={88}
        style={hasPhoto ? styles.photo : styles.cloth}
      />
      <Columns gap="lg" least={300}>
        {ingredients.length > 0 && <ScaledIngredients recipe={recipe} />}
        {steps.length > 0 && (
          <Stack>
            <Heading title="Steps" />
            <Method steps={steps} />
          </Stack>
        )}
      </Columns>
      {ingredients.length + steps.length === 0 && (
        <EmptyView
          icon="list"
          hue="recipes"
          title="Nothing written down yet"
          hint="Its ingredients and steps will show here."
          action={edit && { ...edit, label: 'Add them' }}
        />
      )}
    </Page>
  );
}

export function RecipePage({ id }: { id: string }): ReactNode {
  return (
    <WithRecord collection={recipes} id={id}>
      {(recipe) => <RecipeReader recipe={recipe} />}
    </WithRecord>
  );
}
