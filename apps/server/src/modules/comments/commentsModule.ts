import {
    commentPageSchema,
    commentRequestSchema,
    commentSchema,
} from '@shortroll/contracts/comments';
import { idParamsSchema, pageQuerySchema } from '@shortroll/contracts/common';
import type { App } from '../../http/App.ts';
import { getVisiblePostRow } from '../posts/postAccess.ts';
import { getComment, listComments } from './commentQueries.ts';
import { createComment, deleteComment, getDeletableComment } from './comments.ts';

export function registerCommentsModule(app: App): void {
    const { context } = app;
    const { db } = context;

    app.post(
        '/posts/:id/comments',
        {
            schema: {
                params: idParamsSchema,
                body: commentRequestSchema,
                response: { 201: commentSchema },
            },
        },
        ({ viewer, params, body }, reply) => {
            const post = getVisiblePostRow(db, viewer.id, params.id);
            const comment = createComment(context, post, { authorId: viewer.id, text: body.text });
            reply.code(201).send(getComment(db, comment.id));
        },
    );

    app.get(
        '/posts/:id/comments',
        {
            schema: {
                params: idParamsSchema,
                querystring: pageQuerySchema,
                response: { 200: commentPageSchema },
            },
        },
        ({ viewer, params, query }) => {
            const post = getVisiblePostRow(db, viewer.id, params.id);
            return listComments(db, viewer.id, post.id, query.pageToken);
        },
    );

    app.delete('/comments/:id', { schema: { params: idParamsSchema } }, (request, reply) => {
        deleteComment(context, getDeletableComment(db, request.viewer.id, request.params.id));
        reply.code(204).send();
    });
}
