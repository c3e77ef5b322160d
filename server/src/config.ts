import { z } from 'zod';

const listSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter((item) => item !== ''));

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Give addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const DATABASE_URL_HELP = 'Give an address such as postgres://user:password@host:5432/atamakin';

const configSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_HELP).regex(/^postgres(ql)?:\/\//, DATABASE_URL_HELP),
  DATABASE_POOL_SIZE: z.coerce.number().int().positive().default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).default(['loopback', 'uniquelocal']),
  APPLE_CLIENT_IDS: listSchema.default([]),
  GOOGLE_CLIENT_IDS: listSchema.default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** A blank variable counts as unset. The error names every bad variable, and no value. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = configSchema.safeParse(Object.fromEntries(variables));
  if (error) throw new Error(`The configuration is not valid.\n${z.prettifyError(error)}`);
  return data;
}
