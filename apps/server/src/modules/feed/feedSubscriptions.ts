import type { AppContext } from '../../context.ts';
import { fanOutPost } from './fanOut.ts';
import { signalFeedChange, signalFollowerFeeds, signalFollowersJob } from './feedSignals.ts';
import { backfillFeed, deleteUnseenEntries } from './followEntries.ts';

/** Keeps `feed_entries` and the connected devices in step with posts and follows. */
export function subscribeFeedToEvents(context: AppContext): void {
    const { events, jobQueue } = context;

    events.on('post.published', (post) =>
        fanOutPost(context, { postId: post.id, afterFollowerId: 0 }),
    );
    events.on('post.moderated', ({ authorId }) =>
        jobQueue.enqueueJob(signalFollowersJob, { authorId }),
    );
    events.on('post.deleted', (post) => signalFollowerFeeds(context, post.authorId));

    events.on('follow.created', (follow) => {
        if (follow.state === 'accepted') {
            backfillFeed(context, follow);
        }
    });
    events.on('follow.accepted', (pair) => backfillFeed(context, pair));
    events.on('follow.removed', (pair) => deleteUnseenEntries(context, pair));

    events.on('actor.statusChanged', (actor) => {
        if (actor.status === 'active') {
            jobQueue.enqueueJob(signalFollowersJob, { authorId: actor.id });
        } else {
            signalFollowerFeeds(context, actor.id);
        }
    });
    events.on('profile.updated', ({ previousActor, actor }) => {
        if (actor.federationEnabled !== previousActor.federationEnabled) {
            signalFeedChange(context, actor.id);
        }
    });
}
