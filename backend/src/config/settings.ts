import { isIP } from 'node:net';
import { z } from 'zod';

const commaSeparated = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const proxyAddresses = z.array(
  z.union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
);

const webAddress = (error: string): z.ZodURL => z.url({ protocol: /^https?$/, error });

/** PostgreSQL also takes a user with no host, for a socket. */
const isDatabaseAddress = (text: string): boolean => URL.canParse(text.replace('@/', '@localhost/'));

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is required. It looks like postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//, { error: 'must look like postgres://user:password@host/database', abort: true })
    .refine(isDatabaseAddress, 'can’t be read. In its password, write # as %23, / as %2F and ? as %3F'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  HOST: z.string().default('0.0.0.0'),
  MEDIA_DIR: z.string().default('.data/media'),
  TRUST_PROXY: z
    .string()
    .default('0')
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : text.split(/[\s,]+/)))
    .refine(
      (value) => typeof value === 'number' || proxyAddresses.safeParse(value).success,
      'must be the number of proxies in front of the server, or their addresses',
    ),
  CORS_ORIGINS: commaSeparated.pipe(
    z.array(webAddress('must list origins such as https://home.example').transform((url) => new URL(url).origin)),
  ),
  FEED_ALLOWED_ADDRESSES: commaSeparated.refine((list) => list.every(isIP), 'must list IP addresses'),
  PARCEL_TRACKER_URL: webAddress('must be an http or https address').optional(),
  RATE_LIMIT_FACTOR: z.coerce.number('must be a number above 0').positive().default(1),
});

export type Settings = z.output<typeof settingsSchema>;

/** A reason not to start, in one line that tells the operator what to change. */
export class CannotStart extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new CannotStart(result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`).join(' '));
}
