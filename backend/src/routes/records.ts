import { mustFind } from '@porchlight/domain/core/action';
import type { Collection } from '@porchlight/domain/core/collection';
import { Draft } from '@porchlight/domain/core/draft';
import * as field from '@porchlight/domain/core/fields';
import { parseInput } from '@porchlight/domain/core/refusal';
import { endpointOf, spacePath } from '@porchlight/domain/protocol';
import { actionsOf, COLLECTIONS } from '@porchlight/domain/registry';
import { isoInstant } from '@porchlight/domain/time/moments';
import { Router } from 'express';
import { z } from 'zod';
import type { Backend } from '../backend';
import { recordsOf } from '../models/tables';
import { runCommand } from '../services/commands';
import { pull } from '../services/pulls';
import { readPage, visiting } from '../services/reading';
import { askerOf, commandFrom, HOUSEHOLD, recordIdOf } from './requests';

const LIST_SIZE = 2000;
const listQuery = z.object({ after: field.id.optional() });
const pullQuery = z.object({ since: z.string('Give one cursor.').default('') });

/** Each has a router of its own, so that a request is tried against a few routes and not all of them. */
function routeCollection(parent: Router, backend: Backend, collection: Collection): void {
  const list = `${spacePath(collection.space, ':householdId')}/${collection.name}`;
  const router = Router({ mergeParams: true });
  parent.use(list, router);
  for (const action of actionsOf(collection)) {
    const { method, path } = endpointOf(action, ':householdId', ':id');
    router[method](path.slice(list.length), async (request, response) => {
      const record = await runCommand(backend, commandFrom(request, action));
      response.status(action.name === 'create' ? 201 : 200).json({ record });
    });
  }
  const { module } = collection;
  router.get('/', async (request, response) => {
    const page = await visiting(backend, { ...askerOf(request), module }, (visit) =>
      readPage(visit, collection, parseInput(listQuery, request.query).after, LIST_SIZE),
    );
    response.json(page);
  });
  router.get('/:id', async (request, response) => {
    const record = await visiting(backend, { ...askerOf(request), module }, ({ reader, space, actor }) =>
      mustFind({ actor, draft: new Draft(recordsOf(reader, space.id)) }, collection, recordIdOf(request)),
    );
    response.json({ record });
  });
}

/** Pulls, and the routes that follow from each collection's declaration. */
export function routeRecords(router: Router, backend: Backend): void {
  router.get([`${HOUSEHOLD}/changes`, '/me/changes'], async (request, response) => {
    const page = await visiting(backend, askerOf(request), (visit) =>
      pull(visit, parseInput(pullQuery, request.query).since),
    );
    response.json({ ...page, now: isoInstant(backend.clock.now()) });
  });
  for (const collection of COLLECTIONS) if (!collection.isRoot) routeCollection(router, backend, collection);
}
