import { beforeEach, expect, it } from 'vitest';
import { publishTestPost } from '../../testing/posts.ts';
import { createTestApp } from '../../testing/testApp.ts';
import { createFollowFixture, createTestUser } from '../../testing/users.ts';

let app, viewer, author, postUrl;
beforeEach(async () => {
    app = await createTestApp();
    ({ viewer, author } = await createFollowFixture(app));
    postUrl = `/posts/${(await publishTestPost(author)).id}`;
});

const postComment = (text) => viewer.post(`${postUrl}/comments`, { text });

it('pages through the comments, oldest first', async () => {
    const texts = Array.from({ length: 35 }, (_, index) => `Comment ${index}`);
    for (const text of texts) {
        await postComment(text);
    }

    const firstPage = (await author.get(`${postUrl}/comments`)).json();
    const lastPage = (
        await author.get(`${postUrl}/comments?pageToken=${firstPage.nextPageToken}`)
    ).json();

    expect([...firstPage.comments, ...lastPage.comments].map(({ text }) => text)).toEqual(texts);
});

it('counts a comment on its post', async () => {
    await postComment('Hello');

    expect((await author.get(postUrl)).json().commentCount).toBe(1);
});

it.each([
    ['blank', ' \r\n'],
    ['over 500 code points', '🌄'.repeat(501)],
])('names text that is %s', async (_description, text) => {
    const response = await postComment(text);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('text');
});

it('lets a member delete their own comment', async () => {
    const comment = (await postComment('Hello')).json();

    await viewer.delete(`/comments/${comment.id}`);

    expect((await author.get(postUrl)).json().commentCount).toBe(0);
});

it("hides a blocked member's comment from the blocker only", async () => {
    const blocker = createTestUser(app);
    await postComment('Hello');

    await blocker.put(`/users/${viewer.id}/block`);

    expect((await blocker.get(`${postUrl}/comments`)).json().comments).toHaveLength(0);
    expect((await author.get(`${postUrl}/comments`)).json().comments).toHaveLength(1);
});
