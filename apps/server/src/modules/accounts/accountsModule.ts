import { accountDeletionSchema } from '@shortroll/contracts/users';
import { ApiError } from '../../http/ApiError.ts';
import type { App } from '../../http/App.ts';
import { deleteAccount, purgeAccount, purgeAccountJob } from './accountDeletion.ts';
import { createAccountExport } from './accountExport.ts';
import { compactDatabase, compactDatabaseJob } from './databaseCompaction.ts';

export function registerAccountsModule(app: App): void {
    const { context } = app;

    context.jobQueue.registerHandler(purgeAccountJob, ({ actorId }) =>
        purgeAccount(context, actorId),
    );
    context.jobQueue.registerHandler(compactDatabaseJob, () => compactDatabase(context.db));

    app.get(
        '/me/export',
        { config: { access: 'session', rateLimit: { max: 5, timeWindow: '1 minute' } } },
        ({ viewer }, reply) =>
            reply
                .type('application/zip')
                .header('cache-control', 'no-store')
                .header('content-disposition', 'attachment; filename="shortroll-export.zip"')
                .send(createAccountExport(context, viewer)),
    );

    app.delete(
        '/me',
        { config: { access: 'session' }, schema: { body: accountDeletionSchema } },
        ({ viewer, body }, reply) => {
            if (viewer.handle !== null && body.handle !== viewer.handle) {
                throw new ApiError(
                    400,
                    'INVALID_INPUT',
                    "handle differs from the account's handle",
                );
            }
            deleteAccount(context, viewer);
            reply.code(204).send();
        },
    );
}
