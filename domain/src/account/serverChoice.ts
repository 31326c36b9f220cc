import { z } from 'zod';
import * as field from '../core/fields';

/** A server's origin, from its name or from any address copied out of its browser app. HTTPS, unless it says otherwise. */
export const serverChoice = z.object({
  address: field
    .line(300)
    .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, normalize: true, error: 'Enter an address like porchlight.example.com.' }))
    .transform((address) =>
      address
        .split('/', 3)
        .join('/')
        .replace(/\/\/.*@/, '//'),
    ),
});
