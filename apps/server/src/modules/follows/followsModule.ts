import { idParamsSchema, idSchema, pageQuerySchema } from '@shortroll/contracts/common';
import { followResponseSchema, userPageSchema } from '@shortroll/contracts/users';
import { z } from 'zod';
import type { App } from '../../http/App.ts';
import { getActor, getVisibleActor } from '../users/actors.ts';
import { listUsers } from '../users/userPages.ts';
import { blockActor, unblockActor } from './blocks.ts';
import { getBlockedRelation, getFolloweeRelation, getFollowerRelation } from './followQueries.ts';
import { acceptFollowRequest, declineFollowRequest, followActor, removeFollow } from './follows.ts';

const RELATIONS_BY_URL = {
    '/me/followers': getFollowerRelation,
    '/me/following': getFolloweeRelation,
    '/me/blocks': getBlockedRelation,
    '/follow-requests': (actorId: number) => getFollowerRelation(actorId, 'pending'),
};

const userRouteOptions = { schema: { params: idParamsSchema } };
const requestRouteOptions = { schema: { params: z.object({ userId: idSchema }) } };

export function registerFollowsModule(app: App): void {
    const { context } = app;
    const { db } = context;

    app.put(
        '/users/:id/follow',
        { schema: { params: idParamsSchema, response: { 200: followResponseSchema } } },
        ({ viewer, params }) => ({
            state: followActor(context, viewer.id, params.id),
        }),
    );

    app.delete('/users/:id/follow', userRouteOptions, ({ viewer, params }, reply) => {
        removeFollow(context, { followerId: viewer.id, followeeId: getActor(db, params.id).id });
        reply.code(204).send();
    });

    for (const [url, getRelation] of Object.entries(RELATIONS_BY_URL)) {
        app.get(
            url,
            { schema: { querystring: pageQuerySchema, response: { 200: userPageSchema } } },
            ({ viewer, query }) => listUsers(db, getRelation(viewer.id), query.pageToken),
        );
    }

    app.delete('/me/followers/:id', userRouteOptions, ({ viewer, params }, reply) => {
        removeFollow(context, { followerId: getActor(db, params.id).id, followeeId: viewer.id });
        reply.code(204).send();
    });

    app.post('/follow-requests/:userId/accept', requestRouteOptions, (request, reply) => {
        const follower = getVisibleActor(db, request.viewer.id, request.params.userId);
        acceptFollowRequest(context, { followerId: follower.id, followeeId: request.viewer.id });
        reply.code(204).send();
    });

    app.post('/follow-requests/:userId/decline', requestRouteOptions, (request, reply) => {
        const follower = getActor(db, request.params.userId);
        declineFollowRequest(context, { followerId: follower.id, followeeId: request.viewer.id });
        reply.code(204).send();
    });

    app.put('/users/:id/block', userRouteOptions, ({ viewer, params }, reply) => {
        blockActor(context, viewer.id, getActor(db, params.id).id);
        reply.code(204).send();
    });

    app.delete('/users/:id/block', userRouteOptions, ({ viewer, params }, reply) => {
        unblockActor(db, viewer.id, getActor(db, params.id).id);
        reply.code(204).send();
    });
}
