import { existsSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseConfig } from '@shortroll/server/config';
import { buildDevApp } from './devApp.ts';
import { seedDataDirectory } from './seed/seed.ts';

// Not configurable, so that --reset and the test logins can never touch a production directory.
const DATA_DIRECTORY = path.join(import.meta.dirname, 'data/current');

/** An interrupted seed leaves its partial data here, not in DATA_DIRECTORY. */
const STAGING_DIRECTORY = path.join(import.meta.dirname, 'data/staging');

const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
const config = parseConfig({ ...process.env, DATA_DIRECTORY });

if (options.reset || !existsSync(DATA_DIRECTORY)) {
    console.log('Seeding the development database');
    rmSync(path.dirname(DATA_DIRECTORY), { recursive: true, force: true });
    await seedDataDirectory({ ...config, DATA_DIRECTORY: STAGING_DIRECTORY });
    renameSync(STAGING_DIRECTORY, DATA_DIRECTORY);
}

const app = await buildDevApp(config);
await app.listen({ host: config.HOST, port: config.PORT });
