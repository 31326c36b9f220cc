import { z } from 'zod';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { CODE_LIMITS } from './codes';
import { CODE_FORMATS } from './formats';

export const cardFields = z.object({
  store: field.name('Enter the store’s name.'),
  code: field.text(CODE_LIMITS.bytes),
  format: z.enum(CODE_FORMATS, `Choose one of these formats: ${CODE_FORMATS.join(', ')}.`),
  colour: field.colour,
  shared: z.boolean(),
});

const cardSchema = cardFields.extend({ ...inHousehold, ownerId: field.id });
export type LoyaltyCard = z.output<typeof cardSchema>;

export const loyaltyCards: Collection<LoyaltyCard> = {
  name: 'loyalty-cards',
  noun: 'card',
  space: 'household',
  module: 'cards',
  schema: cardSchema,
  event: () => 'card.changed',
  privateTo: (card) => (card.shared ? null : card.ownerId),
  author: (card) => card.ownerId,
};
