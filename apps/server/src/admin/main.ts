import { buildProductionApp } from '../productionApp.ts';
import { runAdminCommand } from './commands.ts';

// The app is never started, so jobs that a command enqueues run in the server process.
try {
    const { context } = await buildProductionApp(process.env);
    console.log(await runAdminCommand(context, process.argv.slice(2)));
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
