import { idParamsSchema, pageQuerySchema } from '@shortroll/contracts/common';
import {
    reportActionSchema,
    reportPageSchema,
    reportRequestSchema,
} from '@shortroll/contracts/reports';
import type { App } from '../../http/App.ts';
import { getVisiblePostRow } from '../posts/postAccess.ts';
import { listOpenReports } from './reportQueries.ts';
import { createReport, resolveReport } from './reports.ts';

export function registerModerationModule(app: App): void {
    const { context } = app;

    app.post(
        '/posts/:id/reports',
        { schema: { params: idParamsSchema, body: reportRequestSchema } },
        ({ viewer, params, body }, reply) => {
            const post = getVisiblePostRow(context.db, viewer.id, params.id);
            createReport(context, { postId: post.id, reporterId: viewer.id, reason: body.reason });
            reply.code(204).send();
        },
    );

    app.get(
        '/reports',
        {
            config: { access: 'moderator' },
            schema: { querystring: pageQuerySchema, response: { 200: reportPageSchema } },
        },
        ({ viewer, query }) => listOpenReports(context.db, viewer.id, query.pageToken),
    );

    app.post(
        '/reports/:id/:action',
        {
            config: { access: 'moderator' },
            schema: { params: idParamsSchema.extend({ action: reportActionSchema }) },
        },
        ({ params }, reply) => {
            resolveReport(context, params.id, params.action);
            reply.code(204).send();
        },
    );
}
