import closeWithGrace from 'close-with-grace';
import { buildProductionApp } from './productionApp.ts';

const SHUTDOWN_TIMEOUT_MS = 30_000;

const app = await buildProductionApp(process.env).catch((error: Error) => {
    console.error(error.message, error.cause ?? '');
    process.exit(1);
});

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) {
        app.log.fatal({ err }, 'uncaught error');
    }
    await app.close();
});

await app.listen({ host: app.context.config.HOST, port: app.context.config.PORT });
