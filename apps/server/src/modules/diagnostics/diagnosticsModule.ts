import { crashReportSchema } from '@shortroll/contracts/crashReports';
import type { App } from '../../http/App.ts';

export function registerDiagnosticsModule(app: App): void {
    // Public, so that a report cannot be linked to a member.
    app.post(
        '/crash-reports',
        {
            config: { access: 'public', rateLimit: { max: 5, timeWindow: '1 minute' } },
            schema: { body: crashReportSchema },
        },
        ({ body }, reply) => {
            app.log.warn({ crashReport: body }, 'app crashed');
            reply.code(204).send();
        },
    );
}
