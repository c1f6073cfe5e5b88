import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { formatTimestamp } from '../../clock.ts';
import { getFeedPostIds, getFeedSummary, markPostsSeen } from '../../testing/feed.ts';
import { insertTestPost, insertTestPosts, setTestPostHidden } from '../../testing/posts.ts';
import { advanceTime, createTestApp, restartTestApp, waitForJobs } from '../../testing/testApp.ts';
import {
    createClient,
    createDevice,
    createFollowFixture,
    createTestUser,
    followUser,
} from '../../testing/users.ts';

let app, viewer, author, postIds;
beforeEach(async () => {
    app = await createTestApp();
    ({ viewer, author } = await createFollowFixture(app));
    postIds = insertTestPosts(author, 10);
});

describe('POST /feed/seen', () => {
    it('keeps the other 7 of 10 posts after 3 are seen and the server restarts', async () => {
        await markPostsSeen(viewer, postIds.slice(0, 3));

        const restartedViewer = createClient(await restartTestApp(app), viewer.token);

        expect(await getFeedPostIds(restartedViewer)).toEqual(postIds.slice(3));
    });

    it('merges overlapping reports from two devices', async () => {
        await markPostsSeen(viewer, [postIds[0], postIds[2], postIds[2]]);
        await markPostsSeen(createDevice(viewer), [postIds[2], postIds[1]]);

        expect(await getFeedPostIds(viewer)).toEqual(postIds.slice(3));
    });

    it("does not change another follower's feed", async () => {
        const otherViewer = createTestUser(app);
        await followUser(otherViewer, author);

        await markPostsSeen(viewer, postIds);

        expect(await getFeedPostIds(otherViewer)).toEqual(postIds);
    });

    it('ignores ids without a feed entry', async () => {
        const progress = await markPostsSeen(viewer, [randomUUID(), insertTestPost(viewer)]);

        expect(progress).toEqual({ unseenCount: 10, cursor: null });
    });

    it('does not repeat a post that was reported seen while hidden', async () => {
        setTestPostHidden(author, postIds[0], true);
        await markPostsSeen(viewer, [postIds[0]]);

        setTestPostHidden(author, postIds[0], false);

        expect(await getFeedPostIds(viewer)).toEqual(postIds.slice(1));
    });

    it('names postIds when it has more than 1,000 elements', async () => {
        const error = await markPostsSeen(viewer, Array(1001).fill(postIds[0]));

        expect(error).toEqual({
            code: 'INVALID_INPUT',
            message: expect.stringContaining('postIds'),
        });
    });
});

describe('cursor', () => {
    it('never moves back when two devices report out of order', async () => {
        const otherDevice = createDevice(viewer);
        const reports = [
            [viewer, 5],
            [otherDevice, 8],
            [otherDevice, 1],
            [viewer, 5],
        ];

        const cursorIndexes = [];
        for (const [device, postIndex] of reports) {
            const { cursor } = await markPostsSeen(device, [postIds[postIndex]]);
            cursorIndexes.push(postIds.indexOf(cursor.lastSeenPostId));
        }

        expect(cursorIndexes).toEqual([5, 5, 1, 1]);
    });

    it('stays in position when its post is deleted', async () => {
        const { cursor } = await markPostsSeen(viewer, postIds);

        await author.delete(`/posts/${cursor.lastSeenPostId}`);
        await waitForJobs(app);

        expect((await getFeedSummary(viewer)).cursor).toEqual(cursor);
    });
});

describe('POST /feed/seen-all', () => {
    let throughCreatedAt;
    beforeEach(() => {
        throughCreatedAt = formatTimestamp(app.context.clock.now());
    });

    it('keeps a post newer than throughCreatedAt', async () => {
        await advanceTime(app, 1);
        const newerPostId = insertTestPost(author);

        await viewer.post('/feed/seen-all', { throughCreatedAt });

        expect(await getFeedPostIds(viewer)).toEqual([newerPostId]);
    });

    it('keeps a post that was hidden at the time', async () => {
        setTestPostHidden(author, postIds[4], true);

        await viewer.post('/feed/seen-all', { throughCreatedAt });
        setTestPostHidden(author, postIds[4], false);

        expect(await getFeedPostIds(viewer)).toEqual([postIds[4]]);
    });
});
