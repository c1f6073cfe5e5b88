import { beforeEach, describe, expect, it } from 'vitest';
import { formatTimestamp, MINUTE_MS } from '../../../clock.ts';
import { createMutualFollowFixture, getNoteUri } from '../../../testing/federation.ts';
import { getFeedPage } from '../../../testing/feed.ts';
import { publishTestPost } from '../../../testing/posts.ts';
import { getActorUri, PUBLIC } from '../../../testing/RemoteServer.ts';
import { advanceTime, countRows } from '../../../testing/testApp.ts';

let app, remote, member, alice, aliceId, incomingFollow, outgoingFollow;
beforeEach(async () => {
    ({ app, remote, member, alice, aliceId, incomingFollow, outgoingFollow } =
        await createMutualFollowFixture());
});

const sendActivity = (type, object, fields = {}) =>
    remote.sendActivity(app, alice, { type, object, ...fields });
const createNote = (fields?) => remote.createNote(alice, fields);
const createImageAttachment = (fields?) => ({
    type: 'Image',
    url: `${remote.origin}/photo.png`,
    ...fields,
});
const listFeedPosts = async () => (await getFeedPage(member)).posts;
const getAliceProfile = async () => (await member.get(`/users/${aliceId}`)).json();

describe('Create of a top-level Note', () => {
    it.each([
        [
            'a Document with a name',
            () => ({
                attachment: [
                    createImageAttachment({
                        type: 'Document',
                        mediaType: 'image/png',
                        name: 'Alt',
                    }),
                ],
            }),
            { altText: 'Alt' },
        ],
        [
            'a single Image with a summary',
            () => ({ attachment: createImageAttachment({ summary: 'Alt' }) }),
            { altText: 'Alt' },
        ],
        [
            'three images',
            () => ({ attachment: Array.from({ length: 3 }, createImageAttachment) }),
            { remoteInfo: { extraImageCount: 2 } },
        ],
        [
            'a sensitive flag',
            () => ({ sensitive: true, summary: 'Spider' }),
            { remoteInfo: { isSensitive: true, contentWarning: 'Spider' } },
        ],
        [
            'unlisted addressing in strings',
            () => ({ to: alice.followers, cc: PUBLIC }),
            { visibility: 'public' },
        ],
        [
            'followers-only addressing',
            () => ({ to: [alice.followers], cc: [] }),
            { visibility: 'followers' },
        ],
        [
            'HTML content',
            () => ({
                content:
                    '<p>It&#39;s<br><a href="https://a.test">#<span>tag</span></a></p><script>x</script>',
            }),
            { caption: "It's\n#tag" },
        ],
        [
            'a past date',
            () => ({ published: '2027-03-01T05:00:00+01:00' }),
            { createdAt: '2027-03-01T04:00:00.000Z' },
        ],
        [
            'a script URL',
            () => ({ url: 'javascript:alert(1)' }),
            { remoteInfo: { originalUrl: expect.stringMatching(/^https:/) } },
        ],
    ])('becomes a post with %s', async (_description, createFields, expectedPost) => {
        await sendActivity('Create', createNote(createFields()));

        expect(await listFeedPosts()).toMatchObject([expectedPost]);
    });

    it('is dated by its arrival if its date is in the future', async () => {
        await sendActivity('Create', createNote({ published: '2099-01-01T00:00:00Z' }));

        expect(await listFeedPosts()).toMatchObject([
            { createdAt: formatTimestamp(app.context.clock.now()) },
        ]);
    });

    it.each([
        ['no attachment', () => ({ attachment: [] })],
        [
            'only a video',
            () => ({
                attachment: createImageAttachment({ type: 'Document', mediaType: 'video/mp4' }),
            }),
        ],
        ['direct addressing', () => ({ to: [getActorUri(member)], cc: [] })],
        ['an unknown reply target', () => ({ inReplyTo: `${remote.origin}/notes/unknown` })],
    ])('is acknowledged and ignored with %s', async (_description, createFields) => {
        const response = await sendActivity('Create', createNote(createFields()));

        expect(response.status).toBe(202);
        expect(countRows(app, 'remote_notes')).toBe(0);
    });

    it('is ignored if no member follows its author', async () => {
        await member.delete(`/users/${aliceId}/follow`);

        await sendActivity('Create', createNote());

        expect(countRows(app, 'posts')).toBe(0);
    });

    it('makes one post when it is repeated', async () => {
        const note = createNote();

        await Promise.all([sendActivity('Create', note), sendActivity('Create', note)]);

        expect(await listFeedPosts()).toHaveLength(1);
    });

    it('becomes a post when a failed image download is retried', async () => {
        remote.documents.set(`${remote.origin}/photo.png`, 503);
        await sendActivity('Create', createNote());
        remote.documents.delete(`${remote.origin}/photo.png`);

        await advanceTime(app, MINUTE_MS);

        expect(await listFeedPosts()).toHaveLength(1);
    });
});

describe('Delete', () => {
    it.each([
        ['a Tombstone', ({ id }) => sendActivity('Delete', { id, type: 'Tombstone' })],
        [
            'a URI, in an activity without an id',
            ({ id }) => sendActivity('Delete', id, { id: undefined }),
        ],
    ])('removes a post named by %s', async (_description, sendDeletion) => {
        const note = createNote();
        await sendActivity('Create', note);

        await sendDeletion(note);

        expect(await listFeedPosts()).toEqual([]);
    });

    it('wins over a Create that arrives later', async () => {
        const note = createNote();

        await sendActivity('Delete', note.id);
        await sendActivity('Create', note);

        expect(await listFeedPosts()).toEqual([]);
    });

    it.each([
        [410, 0],
        [500, 1],
    ])(
        'of an actor whose key answers %i leaves %i remote actors',
        async (status, expectedCount) => {
            app.context.db.$client.exec('DELETE FROM federation_cache');
            remote.documents.set(alice.id, status);

            await sendActivity('Delete', { id: alice.id, type: 'Person' });

            expect(countRows(app, 'remote_actors')).toBe(expectedCount);
        },
    );
});

describe('reactions to a local post', () => {
    let post, like;
    beforeEach(async () => {
        post = await publishTestPost(member);
        like = {
            id: `${alice.id}#like`,
            type: 'Like',
            actor: alice.id,
            object: getNoteUri(member, post),
        };
    });

    const getPost = async () => (await member.get(`/posts/${post.id}`)).json();

    it('counts an emoji reaction as a like', async () => {
        await sendActivity('Like', like.object, { content: ':star:' });

        expect((await getPost()).likeCount).toBe(1);
    });

    it('ignores a Like that is repeated after its Undo', async () => {
        await remote.sendActivity(app, alice, like);
        await sendActivity('Undo', like);

        await remote.sendActivity(app, alice, like);

        expect((await getPost()).likeCount).toBe(0);
    });

    it.each([
        ['public', () => [PUBLIC], 1],
        ['followers-only', () => [alice.followers], 0],
        ['direct', () => [getActorUri(member)], 0],
    ])(
        'shows a %s reply on a public post only if it is public',
        async (_audience, getRecipients, expectedCount) => {
            await sendActivity(
                'Create',
                createNote({ inReplyTo: like.object, to: getRecipients(), cc: [] }),
            );

            expect((await getPost()).commentCount).toBe(expectedCount);
        },
    );
});

describe.each([
    ['embedded', (follow) => follow],
    ['embedded under a new id', (follow) => ({ ...follow, id: `${remote.origin}/other` })],
    ['a URI', (follow) => follow.id],
])('a Follow that is %s', (_description, createReference) => {
    it('is ended by Undo', async () => {
        await sendActivity('Undo', createReference(incomingFollow));

        expect((await member.get('/me/followers')).json().users).toEqual([]);
    });

    it('is ended by Reject', async () => {
        await sendActivity('Reject', createReference(outgoingFollow));

        expect((await getAliceProfile()).followState).toBeNull();
    });
});

it('accepts a Follow without an id', async () => {
    const follow = { type: 'Follow', id: undefined, object: getActorUri(member) };

    await remote.sendActivity(app, remote.createActor('bob'), follow);

    expect((await member.get('/me/followers')).json().users).toHaveLength(2);
});

it('applies an Update of the actor', async () => {
    await sendActivity('Update', { ...alice, name: 'Alice', summary: '<p>Bio</p>' });

    expect(await getAliceProfile()).toMatchObject({ displayName: 'Alice', bio: 'Bio' });
});

it.each(['Announce', 'Move', 'Flag'])('acknowledges and ignores %s', async (type) => {
    const response = await sendActivity(type, createNote());

    expect(response.status).toBe(202);
    expect(await listFeedPosts()).toEqual([]);
});
