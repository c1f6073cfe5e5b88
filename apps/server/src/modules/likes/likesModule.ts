import { idParamsSchema } from '@shortroll/contracts/common';
import type { App } from '../../http/App.ts';
import { getVisiblePostRow } from '../posts/postAccess.ts';
import { likePost, unlikePost } from './likes.ts';

const routeOptions = { schema: { params: idParamsSchema } };

export function registerLikesModule(app: App): void {
    const { context } = app;

    app.put('/posts/:id/like', routeOptions, ({ viewer, params }, reply) => {
        likePost(context, viewer.id, getVisiblePostRow(context.db, viewer.id, params.id));
        reply.code(204).send();
    });

    app.delete('/posts/:id/like', routeOptions, ({ viewer, params }, reply) => {
        unlikePost(context, viewer.id, getVisiblePostRow(context.db, viewer.id, params.id));
        reply.code(204).send();
    });
}
