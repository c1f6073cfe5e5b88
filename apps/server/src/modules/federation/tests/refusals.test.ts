import { generateKeyPairSync } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
    createMutualFollowFixture,
    getNoteUri,
    searchAddress,
    startFederatedApp,
} from '../../../testing/federation.ts';
import { getFeedPage } from '../../../testing/feed.ts';
import { publishTestPost } from '../../../testing/posts.ts';
import { fetchDocument, fetchWebFinger, getActorUri } from '../../../testing/RemoteServer.ts';
import { countRows, waitForJobs } from '../../../testing/testApp.ts';
import { createTestUser } from '../../../testing/users.ts';

let app, remote, member, alice, aliceId, bob, post, noteUri, inboxUrl;
beforeEach(async () => {
    ({ app, remote, member, alice, aliceId } = await createMutualFollowFixture());
    bob = remote.createActor('bob');
    post = await publishTestPost(member);
    noteUri = getNoteUri(member, post);
    inboxUrl = `${getActorUri(member)}/inbox`;
    await waitForJobs(app);
});

async function countStoredReactions(actor, targetUri) {
    await remote.sendActivity(app, actor, { type: 'Like', object: targetUri });
    await remote.sendActivity(app, actor, {
        type: 'Create',
        object: remote.createNote(actor, { inReplyTo: targetUri }),
    });
    return countRows(app, 'likes') + countRows(app, 'comments');
}

it.each([
    ['no signature', 403, (body) => fetch(inboxUrl, { method: 'POST', body })],
    [
        'a signature by an unknown key',
        403,
        (body) =>
            remote.sendSignedRequest(alice, inboxUrl, {
                body,
                ...generateKeyPairSync('rsa', { modulusLength: 2048 }),
            }),
    ],
    ["another actor's signature", 403, (body) => remote.sendSignedRequest(bob, inboxUrl, { body })],
    [
        'a body over 1 MB',
        413,
        (body) => remote.sendSignedRequest(alice, inboxUrl, { body: body.padEnd(2 ** 20 + 1) }),
    ],
])(
    'answers a Like that has %s with %i and stores nothing',
    async (_description, expectedStatus, sendBody) => {
        const response = await sendBody(
            remote.createActivityBody(alice, { type: 'Like', object: noteUri }),
        );

        expect(response.status).toBe(expectedStatus);
        expect(countRows(app, 'likes')).toBe(0);
    },
);

it.each([
    ['Update of the Note', (note) => ({ type: 'Update', object: { ...note, content: 'Changed' } })],
    [
        'Update that claims the Note',
        (note) => ({
            type: 'Update',
            object: { ...note, attributedTo: bob.id, content: 'Changed' },
        }),
    ],
    ['Delete of the Note', (note) => ({ type: 'Delete', object: note.id })],
    ['Update of the actor', () => ({ type: 'Update', object: { ...alice, name: 'Changed' } })],
    ['Delete of the actor', () => ({ type: 'Delete', object: alice.id })],
    ["Create in the actor's name", () => ({ type: 'Create', object: remote.createNote(alice) })],
])("ignores another actor's %s", async (_description, createActivity) => {
    const note = remote.createNote(alice);
    await remote.sendActivity(app, alice, { type: 'Create', object: note });
    await remote.sendActivity(app, bob, { type: 'Follow', object: getActorUri(member) });

    await remote.sendActivity(app, bob, createActivity(note));

    expect((await getFeedPage(member)).posts).toMatchObject([
        { caption: 'Hello', author: { displayName: 'alice' } },
    ]);
});

it.each([
    ['lacks ActivityStreams', [{ sensitive: 'as:sensitive' }]],
    ['is invalid JSON-LD', ['https://www.w3.org/ns/activitystreams', { term: { like: {} } }]],
])('answers 400 if the context %s', async (_description, context) => {
    const response = await remote.sendActivity(app, alice, {
        '@context': context,
        type: 'Like',
        object: noteUri,
    });

    expect(response.status).toBe(400);
});

it("stores a stranger's like and reply on a public post", async () => {
    expect(await countStoredReactions(bob, noteUri)).toBe(2);
});

it('stores no like or reply from a blocked actor', async () => {
    await member.put(`/users/${aliceId}/block`);

    expect(await countStoredReactions(alice, noteUri)).toBe(0);
});

describe('a private account', () => {
    let privateNoteUri;
    beforeEach(async () => {
        await member.patch('/me', { isPrivate: true });
        privateNoteUri = getNoteUri(member, await publishTestPost(member));
    });

    it('stores no like or reply from a non-follower', async () => {
        expect(await countStoredReactions(bob, privateNoteUri)).toBe(0);
    });

    it.each([
        ['followers-only Note', () => privateNoteUri],
        ['formerly public Note', () => noteUri],
        ['outbox', () => `${getActorUri(member)}/outbox`],
    ])("serves its %s only to a follower's signed request", async (_description, getUrl) => {
        const responses = [
            await fetchDocument(getUrl()),
            await remote.sendSignedRequest(bob, getUrl()),
            await remote.sendSignedRequest(alice, getUrl()),
        ];

        expect(responses.map(({ status }) => status)).toEqual([403, 403, 200]);
    });

    it('keeps followers-only Notes out of the public outbox after it becomes public', async () => {
        await member.patch('/me', { isPrivate: false });

        const page = await (await fetchDocument(`${getActorUri(member)}/outbox?cursor=`)).json();

        expect(page.orderedItems).toMatchObject([{ object: { id: noteUri } }]);
    });
});

describe('with federation off', () => {
    beforeEach(() => member.patch('/me', { federationEnabled: false }));

    it('answers WebFinger with 404', async () => {
        expect((await fetchWebFinger(member)).status).toBe(404);
    });

    it.each(['', '/outbox', '/followers', '/notes/:id'])(
        'answers /actors/:identifier%s with 403',
        async (suffix) => {
            expect(
                (await fetchDocument(getActorUri(member) + suffix.replace(':id', post.id))).status,
            ).toBe(403);
        },
    );

    it('answers the inbox with 403', async () => {
        const response = await remote.sendActivity(
            app,
            bob,
            { type: 'Follow', object: getActorUri(member) },
            inboxUrl,
        );

        expect(response.status).toBe(403);
    });

    it('stores no Follow from the shared inbox', async () => {
        await remote.sendActivity(app, bob, { type: 'Follow', object: getActorUri(member) });

        expect(countRows(app, 'follows')).toBe(2);
    });

    it('stores no like or reply from the shared inbox', async () => {
        expect(await countStoredReactions(alice, noteUri)).toBe(0);
    });

    it('stops serving federated media', async () => {
        const [image] = remote.listReceivedActivities().at(-1).object.attachment;

        expect((await fetch(image.url)).status).toBe(404);
    });
});

it('does not deliver the comment of a member whose federation is off', async () => {
    await countStoredReactions(alice, noteUri);
    remote.requests = [];

    await createTestUser(app).post(`/posts/${post.id}/comments`, { text: 'Local only' });
    await waitForJobs(app);

    expect(remote.requests).toEqual([]);
});

describe('by default, with a server on a private address', () => {
    beforeEach(async () => {
        ({ app } = await startFederatedApp({ FEDERATION_ALLOW_PRIVATE_ADDRESSES: undefined }));
        member = createTestUser(app, { federationEnabled: true });
        remote.requests = [];
    });

    it('does not look an account up there', async () => {
        const { lookupFailure } = await searchAddress(member, `alice@${remote.listener.host}`);

        expect(lookupFailure).toBe('unreachable');
        expect(remote.requests).toEqual([]);
    });

    it('does not fetch a key from there', async () => {
        await remote.sendActivity(app, alice, { type: 'Follow', object: getActorUri(member) });

        expect(remote.requests).toEqual([]);
    });
});
