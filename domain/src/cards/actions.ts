import { z } from 'zod';
import { ActionsOn } from '../core/action';
import { mayRead } from '../core/collection';
import * as field from '../core/fields';
import { invalid, limitReached, notAllowed } from '../core/refusal';
import { cardFields, loyaltyCards } from './card';
import { problemWithCode, suggestFormat, typedCode } from './codes';
import type { Barcode } from './formats';
import { freshColour } from './stores';

const MOST_CARDS = 500;

function checkedCode(given: Barcode, isExact = false): string {
  const code = isExact ? given.code : typedCode(given);
  const problem = problemWithCode({ format: given.format, code }, isExact);
  if (problem) throw invalid('code', problem);
  return code;
}

const newCard = cardFields.partial({ format: true, colour: true, shared: true }).extend({
  id: field.id.optional(),
  /** The code is as a scanner read it, so its spaces and small letters are part of it. */
  exact: z.boolean().optional(),
});

const on = new ActionsOn(loyaltyCards);

export const cardActions = {
  create: on.create(newCard, async (input, { actor, draft, spaceId }) => {
    const { id, store, code, format = suggestFormat(code), colour, shared = true, exact } = input;
    const others = await draft.where(loyaltyCards, {});
    if (others.length >= MOST_CARDS) throw limitReached(`A household can keep up to ${MOST_CARDS} cards.`);
    return {
      id,
      householdId: spaceId,
      ownerId: actor.userId,
      store,
      format,
      code: checkedCode({ format, code }, exact),
      colour: colour ?? freshColour(others.filter((card) => mayRead(actor, loyaltyCards, card))),
      shared,
    };
  }),

  edit: on.edit(cardFields.partial(), (card, before, { actor }) => {
    if (card.shared !== before.shared && card.ownerId !== actor.userId)
      throw notAllowed('Only the person who added this card can make it personal.');
    return card.code === before.code && card.format === before.format ? card : { ...card, code: checkedCode(card) };
  }),

  delete: on.delete(),
};
