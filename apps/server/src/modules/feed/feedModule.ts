import { pageQuerySchema } from '@shortroll/contracts/common';
import {
    feedPageSchema,
    feedProgressSchema,
    feedStatusRequestSchema,
    feedStatusSchema,
    seenAllRequestSchema,
    seenRequestSchema,
} from '@shortroll/contracts/feed';
import type { App } from '../../http/App.ts';
import { sendJsonText } from '../../http/jsonText.ts';
import { fanOutJob, fanOutPost } from './fanOut.ts';
import { getFeedPageJson } from './feedPages.ts';
import { signalFollowerFeeds, signalFollowersJob } from './feedSignals.ts';
import { getFeedStatus } from './feedStatus.ts';
import { subscribeFeedToEvents } from './feedSubscriptions.ts';
import { markAllPostsSeen, markPostsSeen } from './seenState.ts';

export function registerFeedModule(app: App): void {
    const { context } = app;
    const { db, jobQueue } = context;

    subscribeFeedToEvents(context);
    jobQueue.registerHandler(fanOutJob, (position) => fanOutPost(context, position));
    jobQueue.registerHandler(signalFollowersJob, ({ authorId }) =>
        signalFollowerFeeds(context, authorId),
    );

    app.get(
        '/feed',
        { schema: { querystring: pageQuerySchema, response: { 200: feedPageSchema } } },
        ({ viewer, query }, reply) =>
            sendJsonText(reply, getFeedPageJson(db, viewer, query.pageToken)),
    );

    app.post(
        '/feed/seen',
        { schema: { body: seenRequestSchema, response: { 200: feedProgressSchema } } },
        ({ viewer, body }) => markPostsSeen(db, viewer.id, body.postIds),
    );

    app.post(
        '/feed/seen-all',
        { schema: { body: seenAllRequestSchema, response: { 200: feedProgressSchema } } },
        ({ viewer, body }) => markAllPostsSeen(db, viewer.id, Date.parse(body.throughCreatedAt)),
    );

    app.post(
        '/feed/status',
        { schema: { body: feedStatusRequestSchema, response: { 200: feedStatusSchema } } },
        ({ viewer, body }) => getFeedStatus(db, viewer, body),
    );
}
