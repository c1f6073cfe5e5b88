import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../clock.ts';
import { findFilesContaining } from '../../../testing/accountData.ts';
import { searchAddress, startFederatedApp } from '../../../testing/federation.ts';
import { getFeedPage } from '../../../testing/feed.ts';
import { uploadTestImage } from '../../../testing/media.ts';
import { publishTestPost } from '../../../testing/posts.ts';
import { getAddress } from '../../../testing/RemoteServer.ts';
import { advanceTime, countRows, restartTestApp, waitForJobs } from '../../../testing/testApp.ts';
import { createTestUser } from '../../../testing/users.ts';

let authorServer, viewerServer, author, viewer, remoteAuthor;
beforeEach(async () => {
    authorServer = await startFederatedApp();
    viewerServer = await startFederatedApp();
    author = createTestUser(authorServer.app, { federationEnabled: true, displayName: 'Author' });
    viewer = createTestUser(viewerServer.app, { federationEnabled: true });
    [remoteAuthor] = (await searchAddress(viewer, `@${getAddress(author)}`)).users;
});

/** Waits for each delivery and for the delivery that answers it. */
async function waitForDeliveries() {
    for (const server of [viewerServer, authorServer, viewerServer]) {
        await waitForJobs(server.app);
    }
}

async function getDeliveredJson(user, url) {
    await waitForDeliveries();
    return (await user.get(url)).json();
}

const followAuthor = () => viewer.put(`/users/${remoteAuthor.id}/follow`);
const getRemoteProfile = () => getDeliveredJson(viewer, `/users/${remoteAuthor.id}`);
const listFollowers = async () => (await getDeliveredJson(author, '/me/followers')).users;
const listFeedCaptions = async () =>
    (await getDeliveredJson(viewer, '/feed')).posts.map(({ caption }) => caption);

describe('lookup', () => {
    it('finds a member of the other server', () => {
        expect(remoteAuthor).toMatchObject({
            handle: getAddress(author),
            displayName: 'Author',
            isRemote: true,
        });
    });

    it('finds a local member by the full address', async () => {
        expect((await searchAddress(viewer, getAddress(viewer))).users).toMatchObject([
            { id: viewer.id },
        ]);
    });

    it.each([
        ['federationOff', () => viewer.patch('/me', { federationEnabled: false })],
        ['notFound', () => author.patch('/me', { federationEnabled: false })],
        ['unreachable', () => (authorServer.isDown = true)],
    ])('reports the failure %s', async (lookupFailure, causeFailure) => {
        await causeFailure();

        expect(await searchAddress(viewer, getAddress(author))).toEqual({
            users: [],
            lookupFailure,
        });
    });
});

describe("a private account's follow request", () => {
    let requester;
    beforeEach(async () => {
        await author.patch('/me', { isPrivate: true });
        await followAuthor();
        [requester] = (await getDeliveredJson(author, '/follow-requests')).users;
    });

    it('receives no post while it is pending', async () => {
        await publishTestPost(author);
        await waitForDeliveries();

        expect(countRows(viewerServer.app, 'posts')).toBe(0);
    });

    it('receives followers-only posts after acceptance', async () => {
        await author.post(`/follow-requests/${requester.id}/accept`);
        await publishTestPost(author);

        expect((await getDeliveredJson(viewer, '/feed')).posts).toMatchObject([
            { visibility: 'followers' },
        ]);
    });

    it('ends when it is declined', async () => {
        await author.post(`/follow-requests/${requester.id}/decline`);

        expect((await getRemoteProfile()).followState).toBeNull();
    });
});

describe('with an accepted follow and one post', () => {
    let post, remotePost;
    beforeEach(async () => {
        await followAuthor();
        await waitForDeliveries();
        post = await publishTestPost(author, { caption: 'First <b>&', altText: 'Blue' });
        [remotePost] = (await getDeliveredJson(viewer, '/feed')).posts;
    });

    const getOriginalPost = () => getDeliveredJson(author, `/posts/${post.id}`);

    it('has the photo in the remote feed', async () => {
        const { caption, altText, createdAt } = post;

        expect(remotePost).toMatchObject({ caption, altText, createdAt, author: remoteAuthor });
        expect((await viewer.get(`/media/${remotePost.imageKey}`)).rawPayload).toEqual(
            (await author.get(`/media/${post.imageKey}`)).rawPayload,
        );
    });

    it('delivers a like, an unlike and another like', async () => {
        const likeCounts = [];
        for (const method of ['put', 'delete', 'put']) {
            await viewer[method](`/posts/${remotePost.id}/like`);
            likeCounts.push((await getOriginalPost()).likeCount);
        }

        expect(likeCounts).toEqual([1, 0, 1]);
    });

    it('notifies the author of the follow, a like and a reply', async () => {
        await viewer.put(`/posts/${remotePost.id}/like`);
        await viewer.post(`/posts/${remotePost.id}/comments`, { text: 'Reply' });

        const { notifications } = await getDeliveredJson(author, '/notifications');

        expect(notifications).toMatchObject([
            { commentText: 'Reply' },
            { kind: 'like' },
            { kind: 'follow' },
        ]);
    });

    it("delivers the author's answer to a reply", async () => {
        await viewer.post(`/posts/${remotePost.id}/comments`, { text: 'Reply' });
        await waitForDeliveries();

        await author.post(`/posts/${post.id}/comments`, { text: 'Answer' });

        const { comments } = await getDeliveredJson(viewer, `/posts/${remotePost.id}/comments`);
        expect(comments).toMatchObject([{ text: 'Reply' }, { text: 'Answer' }]);
    });

    it('delivers the deletion of a reply', async () => {
        const comment = (
            await viewer.post(`/posts/${remotePost.id}/comments`, { text: 'Reply' })
        ).json();
        expect((await getOriginalPost()).commentCount).toBe(1);

        await viewer.delete(`/comments/${comment.id}`);

        expect((await getOriginalPost()).commentCount).toBe(0);
    });

    it('delivers a caption edit', async () => {
        await author.patch(`/posts/${post.id}`, { caption: 'Edited' });

        expect(await listFeedCaptions()).toEqual(['Edited']);
    });

    it('delivers a profile edit', async () => {
        await author.patch('/me', {
            displayName: 'Renamed',
            avatarKey: await uploadTestImage(author),
        });

        expect(await getRemoteProfile()).toMatchObject({
            displayName: 'Renamed',
            avatarKey: expect.any(String),
        });
    });

    it.each([true, false])(
        'delivers a post deletion when federationEnabled is %s',
        async (federationEnabled) => {
            await author.patch('/me', { federationEnabled });

            await author.delete(`/posts/${post.id}`);

            expect(await listFeedCaptions()).toEqual([]);
        },
    );

    it('delivers an unfollow', async () => {
        await viewer.delete(`/users/${remoteAuthor.id}/follow`);

        expect(await listFollowers()).toEqual([]);
    });

    it('ends the follow and rejects a new one after a block', async () => {
        const [follower] = await listFollowers();

        await author.put(`/users/${follower.id}/block`);
        const stateAfterBlock = (await getRemoteProfile()).followState;
        await followAuthor();

        expect([stateAfterBlock, (await getRemoteProfile()).followState]).toEqual([null, null]);
    });

    it("hides remote posts while the viewer's federation is off", async () => {
        await viewer.patch('/me', { federationEnabled: false });
        const pageWhileOff = await getFeedPage(viewer);
        await viewer.patch('/me', { federationEnabled: true });

        expect(pageWhileOff).toMatchObject({
            posts: [],
            summary: { unseenCount: 0, followingCount: 0 },
        });
        expect(await listFeedCaptions()).toEqual([post.caption]);
    });

    it("hides remote followers and reactions while the author's federation is off", async () => {
        await viewer.put(`/posts/${remotePost.id}/like`);
        await viewer.post(`/posts/${remotePost.id}/comments`, { text: 'Reply' });
        await waitForDeliveries();

        const counts = [];
        for (const federationEnabled of [false, true]) {
            await author.patch('/me', { federationEnabled });
            const { likeCount, commentCount } = await getOriginalPost();
            const { comments } = (await author.get(`/posts/${post.id}/comments`)).json();
            const { unreadCount } = (await author.get('/notifications/unread-count')).json();
            counts.push([
                (await listFollowers()).length,
                likeCount,
                commentCount,
                comments.length,
                unreadCount,
            ]);
        }

        expect(counts).toEqual([
            [0, 0, 0, 0, 0],
            [1, 1, 1, 1, 3],
        ]);
    });

    it('never delivers a post published while federation was off', async () => {
        await author.patch('/me', { federationEnabled: false });
        await publishTestPost(author, { caption: 'While off' });
        await author.patch('/me', { federationEnabled: true });
        await publishTestPost(author, { caption: 'Back on' });

        expect(await listFeedCaptions()).toEqual(['Back on', post.caption]);
    });

    it("applies an unfollow that arrives while the author's federation is off", async () => {
        await author.patch('/me', { federationEnabled: false });
        await viewer.delete(`/users/${remoteAuthor.id}/follow`);
        await waitForDeliveries();

        await author.patch('/me', { federationEnabled: true });

        expect(await listFollowers()).toEqual([]);
    });

    describe('account deletion', () => {
        beforeEach(async () => {
            await author.delete('/me', { handle: author.handle });
            await waitForDeliveries();
        });

        it('purges the account and its post from the other server', () => {
            expect([
                countRows(viewerServer.app, 'remote_actors'),
                countRows(viewerServer.app, 'posts'),
            ]).toEqual([0, 0]);
        });

        it('erases the key and the id after the last delivery', async () => {
            await advanceTime(authorServer.app, MINUTE_MS);

            expect(
                findFilesContaining(authorServer.app.context.config.DATA_DIRECTORY, author.id),
            ).toEqual([]);
        });
    });

    describe('deliveries to a server that is down', () => {
        beforeEach(async () => {
            viewerServer.isDown = true;
            await publishTestPost(author, { caption: 'Second' });
            await waitForJobs(authorServer.app);
            authorServer.app = await restartTestApp(authorServer.app);
            viewerServer.isDown = false;
        });

        it('survive a restart and arrive when it returns', async () => {
            await advanceTime(authorServer.app, 23 * HOUR_MS);

            expect(await listFeedCaptions()).toEqual(['Second', post.caption]);
        });

        it('are dropped after 24 hours', async () => {
            await advanceTime(authorServer.app, DAY_MS + 1);

            expect(await listFeedCaptions()).toEqual([post.caption]);
        });
    });
});
