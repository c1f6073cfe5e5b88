import { existsSync } from 'node:fs';
import { parseConfig } from '../config.ts';
import { getDatabasePath } from '../dataDirectory.ts';
import { buildProductionApp } from '../productionApp.ts';
import { runAdminCommand } from './commands.ts';

// The app is never started, so jobs that a command enqueues run in the server process.
try {
    // Opening a wrong DATA_DIRECTORY would create an empty database, and a backup would copy that.
    const databasePath = getDatabasePath(parseConfig(process.env).DATA_DIRECTORY);
    if (!existsSync(databasePath)) {
        throw new Error(`DATA_DIRECTORY has no database: ${databasePath} does not exist`);
    }
    const { context } = await buildProductionApp(process.env);
    console.log(await runAdminCommand(context, process.argv.slice(2)));
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
