import { todayAtHome } from '../calendar/today';
import { ActionsOn, mustBeAdmin, type RuleContext } from '../core/action';
import * as field from '../core/fields';
import { invalid } from '../core/refusal';
import { addDays } from '../time/moments';
import { petFields, pets, type Pet } from './pet';
import { vaccineFields, vaccines, type Vaccine } from './vaccine';
import { weightEntries, weightFields } from './weight';

function checkedPet(pet: Pet, context: RuleContext): Pet {
  mustBeAdmin(context);
  // Someone who is away from home may be a day ahead of it.
  if (pet.birthDate !== null && pet.birthDate > addDays(todayAtHome(context), 1))
    throw invalid('birthDate', 'A birth date can’t be in the future.');
  return pet;
}

const newPet = petFields.partial().extend({ id: field.id.optional(), name: petFields.shape.name });
const onPet = new ActionsOn(pets);

export const petActions = {
  create: onPet.create(newPet, (input, context) =>
    checkedPet({ species: '', birthDate: null, photoPath: null, ...input, householdId: context.spaceId }, context),
  ),
  edit: onPet.edit(petFields.partial(), (pet, _before, context) => checkedPet(pet, context)),
  delete: onPet.delete((_pet, context) => mustBeAdmin(context)),
};

const newEntry = { id: field.id.optional(), petId: field.id };

function signature({ spaceId, actor, now }: RuleContext): Pick<Vaccine, 'householdId' | 'addedBy' | 'addedAt'> {
  return { householdId: spaceId, addedBy: actor.userId, addedAt: now };
}

function checkedVaccine(vaccine: Vaccine): Vaccine {
  if (vaccine.nextDue !== null && vaccine.nextDue < vaccine.givenOn)
    throw invalid('nextDue', 'The next one can’t be due before this one was given.');
  return vaccine;
}

const newVaccine = vaccineFields.partial({ givenOn: true, nextDue: true }).extend(newEntry);
const onVaccine = new ActionsOn(vaccines);

export const vaccineActions = {
  create: onVaccine.create(newVaccine, (input, context) =>
    checkedVaccine({ givenOn: todayAtHome(context), nextDue: null, ...input, ...signature(context) }),
  ),
  edit: onVaccine.edit(vaccineFields.partial(), checkedVaccine),
  delete: onVaccine.delete(),
};

const newWeight = weightFields.partial({ date: true }).extend(newEntry);
const onWeight = new ActionsOn(weightEntries);

export const weightActions = {
  create: onWeight.create(newWeight, (input, context) => ({
    date: todayAtHome(context),
    ...input,
    ...signature(context),
  })),
  edit: onWeight.edit(weightFields.partial()),
  delete: onWeight.delete(),
};
