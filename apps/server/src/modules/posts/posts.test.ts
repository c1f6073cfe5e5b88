import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listMediaFiles, uploadTestImage } from '../../testing/media.ts';
import {
    insertTestPosts,
    publishTestPost,
    sendPublishRequest,
    setTestPostHidden,
} from '../../testing/posts.ts';
import { countRows, createTestApp, waitForJobs } from '../../testing/testApp.ts';
import { createFollowFixture, createTestUser, getIds } from '../../testing/users.ts';

let app, viewer, author;
beforeEach(async () => {
    app = await createTestApp();
    ({ viewer, author } = await createFollowFixture(app));
});

describe('POST /posts', () => {
    it('returns the existing post for a repeated clientId', async () => {
        const fields = { clientId: randomUUID(), imageKey: await uploadTestImage(author) };
        const firstResponse = await sendPublishRequest(author, fields);

        const secondResponse = await sendPublishRequest(author, fields);

        expect([firstResponse.statusCode, secondResponse.statusCode]).toEqual([201, 200]);
        expect(secondResponse.json()).toEqual(firstResponse.json());
    });

    it('refuses the clientId of a deleted post', async () => {
        const clientId = randomUUID();
        const post = await publishTestPost(author, { clientId });
        await author.delete(`/posts/${post.id}`);

        const response = await sendPublishRequest(author, { clientId });

        expect(response.statusCode).toBe(409);
        expect(response.json().code).toBe('POST_DELETED');
    });

    it("answers 404 for another member's imageKey", async () => {
        const imageKey = await uploadTestImage(viewer);

        expect((await sendPublishRequest(author, { imageKey })).statusCode).toBe(404);
    });

    it('answers 409 for an imageKey that is already attached', async () => {
        const { imageKey } = await publishTestPost(author);

        expect((await sendPublishRequest(author, { imageKey })).statusCode).toBe(409);
    });

    it('accepts a caption of 2,200 emoji', async () => {
        const caption = '🌄'.repeat(2200);

        expect((await publishTestPost(author, { caption })).caption).toBe(caption);
    });

    it('names a caption over the limit', async () => {
        const response = await sendPublishRequest(author, { caption: 'x'.repeat(2201) });

        expect(response.statusCode).toBe(400);
        expect(response.json().message).toContain('caption');
    });

    it('returns markup, quotes and control characters in a caption unchanged', async () => {
        const caption = `<b>"a"</b> \\ '); DROP TABLE posts; --\n\t\u0000שלום`;

        expect((await publishTestPost(author, { caption })).caption).toBe(caption);
    });
});

describe('visibility to a non-follower', () => {
    it.each([
        { wasPrivate: false, isPrivate: false, expectedStatus: 200 },
        { wasPrivate: false, isPrivate: true, expectedStatus: 404 },
        { wasPrivate: true, isPrivate: false, expectedStatus: 404 },
    ])(
        'answers $expectedStatus if isPrivate was $wasPrivate at publication and is $isPrivate now',
        async ({ wasPrivate, isPrivate, expectedStatus }) => {
            await author.patch('/me', { isPrivate: wasPrivate });
            const post = await publishTestPost(author);
            await author.patch('/me', { isPrivate });

            const response = await createTestUser(app).get(`/posts/${post.id}`);

            expect(response.statusCode).toBe(expectedStatus);
        },
    );
});

describe('changes to a post', () => {
    let post;
    beforeEach(async () => {
        post = await publishTestPost(author);
    });

    it('shows an edited caption to followers', async () => {
        await author.patch(`/posts/${post.id}`, { caption: 'Edited' });

        expect((await viewer.get(`/posts/${post.id}`)).json().caption).toBe('Edited');
    });

    it('shows a hidden post only to its author', async () => {
        setTestPostHidden(author, post.id, true);

        expect((await author.get(`/posts/${post.id}`)).json().isHidden).toBe(true);
        expect((await viewer.get(`/posts/${post.id}`)).statusCode).toBe(404);
    });

    it('purges the rows and files of a deleted post', async () => {
        await viewer.put(`/posts/${post.id}/like`);

        await author.delete(`/posts/${post.id}`);
        await waitForJobs(app);

        const tableNames = ['posts', 'media', 'likes', 'feed_entries'];
        expect(tableNames.map((tableName) => countRows(app, tableName))).toEqual([0, 0, 0, 0]);
        expect(listMediaFiles(app)).toEqual([]);
    });
});

describe('GET /users/:id/posts', () => {
    it('pages through every post, newest first', async () => {
        const postIds = insertTestPosts(author, 45);
        const url = `/users/${author.id}/posts`;

        const firstPage = (await viewer.get(url)).json();
        const lastPage = (await viewer.get(`${url}?pageToken=${firstPage.nextPageToken}`)).json();

        expect(getIds([...firstPage.posts, ...lastPage.posts])).toEqual(postIds);
    });
});
