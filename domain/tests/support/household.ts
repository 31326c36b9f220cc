import type { Action } from '../../src/core/action';
import type { Collection, Row } from '../../src/core/collection';
import { Draft, matching } from '../../src/core/draft';
import { derivedId } from '../../src/core/ids';
import { entryOf } from '../../src/core/lists';
import { actorInOwnSpace, type Role } from '../../src/core/modules';
import { execute } from '../../src/execute';
import { startingModules, type Household, type Member } from '../../src/households/household';

/** A London household in memory, for running rules with no server. Set `now` to move its clock. */
export function testHousehold(settings: Partial<Household> = {}) {
  const householdId = derivedId('home');
  const person = (role: Role, colourIndex: number): Member => {
    const id = derivedId(role);
    return {
      id,
      userId: id,
      householdId,
      displayName: role,
      role,
      allowedModules: startingModules(role),
      colourIndex,
      joinedAt: '2027-01-01T00:00:00.000Z',
      leftAt: null,
    };
  };
  const members = (['admin', 'member', 'child'] as const).map(person);
  const [admin, member, child] = members;
  const household = {
    id: householdId,
    name: 'Home',
    timeZone: 'Europe/London',
    childTaskApproval: false,
    createdBy: admin.id,
    ...settings,
  } as Household;
  const tables = new Map<Collection, Map<string, any>>();
  const tableOf = (collection: Collection) => entryOf(tables, collection, () => new Map());
  const all = <R extends Row>(collection: Collection<R>): R[] => [...tableOf(collection).values()];
  let keys = 0;

  /** Takes an action and its input, with a record's id between them if it acts on one. */
  const as =
    (who: Member) =>
    async <R extends Row>(action: Action<R>, ...rest: any[]): Promise<R> => {
      const [recordId, input] = action.target === 'list' ? [null, ...rest] : rest;
      const draft = new Draft({ where: async (collection, match) => matching(all(collection), match) });
      const space =
        action.collection.space === 'user'
          ? { spaceId: who.id, actor: actorInOwnSpace(who.id), household: null, members: [] }
          : { spaceId: householdId, actor: who, household, members };
      const record = await execute(
        { action, recordId, input, key: String((keys += 1)) },
        { ...space, now: home.now, draft },
      );
      for (const { collection, id, after } of draft.changes()) {
        if (after) tableOf(collection).set(id, collection.schema.parse(after));
        else tableOf(collection).delete(id);
      }
      return record as R;
    };

  const home = { now: '2027-01-07T10:00:00.000Z', household, admin, member, child, all, as, run: as(admin) };
  return home;
}
