import { randomUUID } from 'node:crypto';
import * as field from '@porchlight/domain/core/fields';
import { notFound, parseInput } from '@porchlight/domain/core/refusal';
import { pathOfPhoto, PHOTO_LIMITS } from '@porchlight/domain/photos/photo';
import type { Request, Router } from 'express';
import { z } from 'zod';
import type { Backend } from '../backend';
import { sessionOf } from '../middleware/signedIn';
import { byPerson, throttle } from '../middleware/throttle';
import { notAPhoto, photoTooLarge } from '../services/photos/cleaning';
import { photoFor, receivePhoto } from '../services/photos/transfers';
import { fileBody } from './bodies';
import { recordIdOf } from './requests';

const ROOM_FOR_A_FORM = 64 * 1024;
const uploadQuery = z.object({ id: field.id.default(() => randomUUID()) });
const photoBody = fileBody(PHOTO_LIMITS.bytes + ROOM_FOR_A_FORM, photoTooLarge);

/** The body itself, or the one file of a form. */
async function photoIn(request: Request): Promise<Buffer> {
  if (!Buffer.isBuffer(request.body)) throw notAPhoto();
  if (!request.is('multipart/form-data')) return request.body;
  const headers = { 'Content-Type': request.get('Content-Type') ?? '' };
  const form = await new Response(new Uint8Array(request.body), { headers }).formData().catch(() => new FormData());
  const [file, another] = [...form.values()].filter((value) => typeof value !== 'string');
  if (!file || another) throw notAPhoto('Send a form that holds exactly one file.');
  return Buffer.from(await file.arrayBuffer());
}

export function routeMedia(router: Router, backend: Backend): void {
  const uploading = throttle(backend, { limit: 120, minutes: 15, by: byPerson });

  router.post('/media', uploading, photoBody, async (request, response) => {
    const path = pathOfPhoto(parseInput(uploadQuery, request.query).id);
    await receivePhoto(backend, sessionOf(request).userId, path, await photoIn(request));
    response.status(201).json({ path });
  });
  router.get('/media/:id', async (request, response) => {
    const id = recordIdOf(request);
    const jpeg = id && (await photoFor(backend, sessionOf(request).userId, pathOfPhoto(id)));
    if (!jpeg) throw notFound('That photo no longer exists.');
    response.type('image/jpeg').send(jpeg);
  });
}
