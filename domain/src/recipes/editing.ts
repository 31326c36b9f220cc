import type { z } from 'zod';
import { typedNumber } from '../core/numbers';
import { invalid } from '../core/refusal';
import { typedIngredients, typedSteps } from './pasting';
import { ingredientSchema, stepSchema, USUAL_SERVINGS, type Ingredient, type Recipe } from './recipe';

/** A list in an editor: its lines, and what has been typed below them but not yet entered. */
export interface ListInHand<Item> {
  /** A key stays with its line when that moves. */
  lines: { key: number; item: Item }[];
  typed: string;
}

export interface ListKind<Item> {
  field: string;
  /** What one line is called. */
  noun: string;
  schema: z.ZodType;
  read(typed: string): Item[];
  isBlank(item: Item): boolean;
}

export const INGREDIENT_LIST: ListKind<Ingredient> = {
  field: 'ingredients',
  noun: 'Ingredient',
  schema: ingredientSchema,
  read: typedIngredients,
  isBlank: ({ name, qty }) => (name + (qty ?? '')).trim() === '',
};

export const STEP_LIST: ListKind<string> = {
  field: 'steps',
  noun: 'Step',
  schema: stepSchema,
  read: typedSteps,
  isBlank: (text) => text.trim() === '',
};

/** The list with new lines at its end, or in the place of one line. */
export function withLines<Item>(
  list: ListInHand<Item>,
  items: readonly Item[],
  at = list.lines.length,
): ListInHand<Item> {
  const firstKey = Math.max(-1, ...list.lines.map(({ key }) => key)) + 1;
  const added = items.map((item, index) => ({ key: firstKey + index, item }));
  return { ...list, lines: [...list.lines.slice(0, at), ...added, ...list.lines.slice(at + 1)] };
}

function inHand<Item>(items: readonly Item[] = []): ListInHand<Item> {
  return withLines({ lines: [], typed: '' }, items);
}

export function faultIn<Item>(kind: ListKind<Item>, item: Item): string | undefined {
  return kind.isBlank(item) ? undefined : kind.schema.safeParse(item).error?.issues[0]?.message;
}

/** What to save: blank lines go, and text that was never entered counts. A refusal names the line at fault. */
function finishedList<Item>(kind: ListKind<Item>, { lines, typed }: ListInHand<Item>): Item[] {
  return [...lines.map(({ item }) => item), ...kind.read(typed)].filter((item, index) => {
    const complaint = faultIn(kind, item);
    if (complaint) throw invalid(kind.field, `${kind.noun} ${index + 1}: ${complaint}`);
    return !kind.isBlank(item);
  });
}

/** A recipe as its editor holds it. */
interface TypedRecipe extends Pick<Recipe, 'title' | 'visibility'> {
  servings: string;
  ingredients: ListInHand<Ingredient>;
  steps: ListInHand<string>;
}

export function asTyped(recipe: Recipe | undefined): TypedRecipe {
  return {
    title: recipe?.title ?? '',
    visibility: recipe?.visibility ?? 'shared',
    servings: String(recipe?.servings ?? USUAL_SERVINGS),
    ingredients: inHand(recipe?.ingredients),
    steps: inHand(recipe?.steps),
  };
}

export function fromTyped(typed: TypedRecipe): Pick<Recipe, keyof TypedRecipe> {
  return {
    title: typed.title,
    visibility: typed.visibility,
    servings: typedNumber(typed.servings),
    ingredients: finishedList(INGREDIENT_LIST, typed.ingredients),
    steps: finishedList(STEP_LIST, typed.steps),
  };
}
