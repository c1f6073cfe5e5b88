import { idParamsSchema, pageQuerySchema } from '@shortroll/contracts/common';
import { postPageSchema, postSchema, postWithDetailsSchema } from '@shortroll/contracts/posts';
import { captionUpdateSchema, publishRequestSchema } from '@shortroll/contracts/publishing';
import type { App } from '../../http/App.ts';
import { sendJsonText } from '../../http/jsonText.ts';
import { getVisibleActor } from '../users/actors.ts';
import { lookUpWeather, lookUpWeatherJob } from '../weather/weatherLookup.ts';
import { getPhotoDetails } from './photoDetails.ts';
import { getOwnPostRow } from './postAccess.ts';
import { deletePost, purgePost, purgePostJob } from './postDeletion.ts';
import { getAuthorPostsJson, getPost } from './postQueries.ts';
import { updateCaption } from './postUpdates.ts';
import { publishPost } from './publishing.ts';

export function registerPostsModule(app: App): void {
    const { context } = app;
    const { db, jobQueue } = context;

    jobQueue.registerHandler(purgePostJob, ({ postId }) => purgePost(context, postId));
    jobQueue.registerHandler(lookUpWeatherJob, ({ postId }) => lookUpWeather(context, postId));

    app.post(
        '/posts',
        { schema: { body: publishRequestSchema, response: { 200: postSchema, 201: postSchema } } },
        ({ viewer, body }, reply) => {
            const { post, isCreated } = publishPost(context, viewer, body);
            reply.code(isCreated ? 201 : 200).send(getPost(db, viewer.id, post.publicId));
        },
    );

    app.get(
        '/posts/:id',
        { schema: { params: idParamsSchema, response: { 200: postWithDetailsSchema } } },
        ({ viewer, params }) => ({
            ...getPost(db, viewer.id, params.id),
            details: getPhotoDetails(db, params.id),
        }),
    );

    app.patch(
        '/posts/:id',
        {
            schema: {
                params: idParamsSchema,
                body: captionUpdateSchema,
                response: { 200: postSchema },
            },
        },
        ({ viewer, params, body }) => {
            updateCaption(context, getOwnPostRow(db, viewer.id, params.id), body.caption);
            return getPost(db, viewer.id, params.id);
        },
    );

    app.delete('/posts/:id', { schema: { params: idParamsSchema } }, (request, reply) => {
        deletePost(context, getOwnPostRow(db, request.viewer.id, request.params.id));
        reply.code(204).send();
    });

    app.get(
        '/users/:id/posts',
        {
            schema: {
                params: idParamsSchema,
                querystring: pageQuerySchema,
                response: { 200: postPageSchema },
            },
        },
        ({ viewer, params, query }, reply) => {
            const author = getVisibleActor(db, viewer.id, params.id);
            sendJsonText(reply, getAuthorPostsJson(db, viewer.id, author.id, query.pageToken));
        },
    );
}
