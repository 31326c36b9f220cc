import { changedFields } from '@porchlight/domain/core/lists';
import { recipeActions } from '@porchlight/domain/recipes/actions';
import { asTyped, fromTyped } from '@porchlight/domain/recipes/editing';
import { recipes, type Recipe } from '@porchlight/domain/recipes/recipe';
import type { ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { EditorPage } from '../../components/EditorPage';
import { Field } from '../../components/Field';
import { Heading } from '../../components/Heading';
import { Columns } from '../../components/layout';
import { OverRecordPage } from '../../components/OverRecordPage';
import { PhotoPicker } from '../../components/PhotoPicker';
import { TitleField } from '../../components/TitleField';
import { VisibilityPicker } from '../../components/VisibilityPicker';
import { photoEdit, usePhotoEditing, type PhotoChoice } from '../../photos/usePhotoEditing';
import { useAct, useSubmit } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useForm } from '../../state/useForm';
import { radius } from '../../theme/scale';
import { DishPicture } from './DishPicture';
import { IngredientFields, StepFields } from './listFields';

const THUMBNAIL = { width: 128, height: 96, borderRadius: radius.lg };

function RecipeEditor({ recipe }: { recipe?: Recipe }): ReactNode {
  const [submit, act] = [useSubmit(), useAct()];
  const { me } = useHousehold();
  const { pickPhoto, queuePhoto } = usePhotoEditing(recipes);
  const form = useForm(
    () => ({ ...asTyped(recipe), photo: undefined as PhotoChoice }),
    async ({ photo, ...values }, _changes, initial) => {
      const fields = fromTyped(values);
      const saved = await (recipe
        ? submit(recipeActions.edit, recipe.id, { ...changedFields(fromTyped(initial), fields), ...photoEdit(photo) })
        : submit(recipeActions.create, fields));
      await queuePhoto(saved, photo);
    },
  );

  async function remove({ id, title, visibility }: Recipe): Promise<unknown> {
    const message = `“${title}” will go${visibility === 'shared' ? ' for everyone' : ''}.`;
    return (await confirmFirst('Delete this recipe?', message, 'Delete')) && act(recipeActions.delete, id);
  }

  return (
    <EditorPage
      title={recipe ? 'Edit recipe' : 'New recipe'}
      form={form}
      exits={[recipe && { label: 'Delete recipe', run: () => remove(recipe) }]}
    >
      <PhotoPicker of={recipe} onPick={pickPhoto} {...form.bind('photo')}>
        <DishPicture of={recipe} choice={form.values.photo} plateSize={64} style={THUMBNAIL} />
      </PhotoPicker>
      <TitleField label="Title" placeholder="What’s cooking?" autoFocus={!recipe} {...form.bind('title')} />
      <Columns least={160}>
        <Field label="Servings" inputMode="numeric" selectTextOnFocus {...form.bind('servings')} />
        {(!recipe || recipe.ownerId === me.id) && <VisibilityPicker {...form.bind('visibility')} />}
      </Columns>
      <Heading title="Ingredients" />
      <IngredientFields {...form.bind('ingredients')} />
      <Heading title="Steps" />
      <StepFields {...form.bind('steps')} />
    </EditorPage>
  );
}

export function NewRecipePage(): ReactNode {
  return <RecipeEditor />;
}

export function EditRecipePage({ id }: { id: string }): ReactNode {
  return (
    <OverRecordPage collection={recipes} id={id} list="Recipes">
      {(recipe) => <RecipeEditor recipe={recipe} />}
    </OverRecordPage>
  );
}
