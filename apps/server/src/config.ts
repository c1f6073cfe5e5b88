import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

const configSchema = z.object({
    PUBLIC_URL: httpUrlSchema
        .transform((url) => new URL(url))
        .refine((url) => url.pathname === '/', 'must be an origin without a path')
        .transform((url) => url.origin),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    DATA_DIRECTORY: z.string().default('./data'),
    TRUST_PROXY: z
        .string()
        .default('loopback')
        .transform(splitList)
        .pipe(
            z.array(
                z.union(
                    [
                        z.enum(['loopback', 'linklocal', 'uniquelocal']),
                        z.ipv4(),
                        z.ipv6(),
                        z.cidrv4(),
                        z.cidrv6(),
                    ],
                    'must be an IP address, a CIDR range, loopback, linklocal or uniquelocal',
                ),
            ),
        ),
    LOG_LEVEL: z
        .enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'])
        .default('info'),
    RATE_LIMIT_ENABLED: z.stringbool().default(true),
    FEDERATION_ALLOW_PRIVATE_ADDRESSES: z.stringbool().default(false),
    WEATHER_API_URL: httpUrlSchema.optional(),
    GOOGLE_CLIENT_IDS: z.string().default('').transform(splitList),
    APPLE_CLIENT_IDS: z.string().default('').transform(splitList),
});
export type Config = z.infer<typeof configSchema>;

function splitList(list: string): string[] {
    return list.split(/[\s,]+/).filter((item) => item !== '');
}

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
    const variables = Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
    ]);
    const result = configSchema.safeParse(Object.fromEntries(variables));
    if (!result.success) {
        throw new Error(`invalid environment variables\n${z.prettifyError(result.error)}`);
    }
    return result.data;
}
