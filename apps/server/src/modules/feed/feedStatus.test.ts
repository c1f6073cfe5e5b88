import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../clock.ts';
import { getFeedPage, getFeedStatus, markPostsSeen } from '../../testing/feed.ts';
import { insertTestPost, insertTestPosts, setTestPostHidden } from '../../testing/posts.ts';
import { connectSocket } from '../../testing/sockets.ts';
import { createTestApp, waitForJobs } from '../../testing/testApp.ts';
import { createFollowFixture, createTestUser, getIds } from '../../testing/users.ts';

let app, viewer, author, postId;
beforeEach(async () => {
    app = await createTestApp();
    ({ viewer, author } = await createFollowFixture(app));
    postId = insertTestPost(author);
});

const insertLatePost = () => insertTestPost(author, app.context.clock.now() - HOUR_MS);

const removals = [
    ['the post is deleted', () => author.delete(`/posts/${postId}`)],
    ['the post is hidden', () => setTestPostHidden(author, postId, true)],
    ["the author's account is deleted", () => author.delete('/me', { handle: author.handle })],
    ['the viewer unfollows', () => viewer.delete(`/users/${author.id}/follow`)],
    ['the viewer blocks the author', () => viewer.put(`/users/${author.id}/block`)],
    ['the author blocks the viewer', () => author.put(`/users/${viewer.id}/block`)],
];

describe('newPostCount', () => {
    it('is 0 when the app holds every unseen post', async () => {
        expect((await getFeedStatus(viewer, [postId])).newPostCount).toBe(0);
    });

    it('counts a late post below the last page', async () => {
        insertLatePost();

        expect((await getFeedStatus(viewer, [postId])).newPostCount).toBe(1);
    });

    it('counts only the posts that further paging would not return', async () => {
        insertTestPosts(author, 30);
        const page = await getFeedPage(viewer);
        insertLatePost();
        insertTestPosts(author, 2);

        const status = await getFeedStatus(viewer, getIds(page.posts), page.nextPageToken);

        expect(status.newPostCount).toBe(2);
    });
});

describe('removedPostIds', () => {
    it.each(removals)('lists the post after %s', async (_description, removePost) => {
        await removePost();

        expect((await getFeedStatus(viewer, [postId])).removedPostIds).toEqual([postId]);
    });

    it('does not list a seen post', async () => {
        await markPostsSeen(viewer, [postId]);

        expect((await getFeedStatus(viewer, [postId])).removedPostIds).toEqual([]);
    });

    it('lists 10,000 ids that do not exist', async () => {
        const unknownIds = Array.from({ length: 10_000 }, () => randomUUID());

        expect((await getFeedStatus(viewer, unknownIds)).removedPostIds).toEqual(unknownIds);
    });
});

describe('feed.changed', () => {
    it.each([['a post is published', () => insertTestPost(author)], ...removals])(
        'is sent when %s',
        async (_description, changeFeed) => {
            const socket = await connectSocket(viewer);

            await changeFeed();
            await waitForJobs(app);

            expect(await socket.listFrames()).toEqual([{ type: 'feed.changed' }]);
        },
    );

    it('is not sent to a non-follower', async () => {
        const socket = await connectSocket(createTestUser(app));

        insertTestPost(author);

        expect(await socket.listFrames()).toEqual([]);
    });
});
