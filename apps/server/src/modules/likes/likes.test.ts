import { beforeEach, expect, it } from 'vitest';
import { publishTestPost } from '../../testing/posts.ts';
import { createTestApp } from '../../testing/testApp.ts';
import { createFollowFixture } from '../../testing/users.ts';

let viewer, author, postUrl;
beforeEach(async () => {
    ({ viewer, author } = await createFollowFixture(await createTestApp()));
    postUrl = `/posts/${(await publishTestPost(author)).id}`;
    await viewer.put(`${postUrl}/like`);
});

it('counts a repeated like once', async () => {
    await viewer.put(`${postUrl}/like`);

    expect((await viewer.get(postUrl)).json()).toMatchObject({ likeCount: 1, isLiked: true });
});

it('counts a repeated unlike once', async () => {
    await viewer.delete(`${postUrl}/like`);
    await viewer.delete(`${postUrl}/like`);

    expect((await viewer.get(postUrl)).json()).toMatchObject({ likeCount: 0, isLiked: false });
});

it('reports isLiked per caller', async () => {
    expect((await author.get(postUrl)).json()).toMatchObject({ likeCount: 1, isLiked: false });
});
