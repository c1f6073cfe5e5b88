import { createPublicKey, verify } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../../clock.ts';
import { uploadTestAudio } from '../../../testing/audio.ts';
import {
    createMutualFollowFixture,
    getNoteUri,
    searchAddress,
    startRemoteServer,
} from '../../../testing/federation.ts';
import { publishTestPost } from '../../../testing/posts.ts';
import { fetchDocument, getActorUri, PUBLIC } from '../../../testing/RemoteServer.ts';
import { advanceTime, countRows, restartTestApp, waitForJobs } from '../../../testing/testApp.ts';

let app, remote, member, incomingFollow, actorUri;
beforeEach(async () => {
    ({ app, remote, member, incomingFollow } = await createMutualFollowFixture());
    actorUri = getActorUri(member);
});

async function getLastActivity() {
    await waitForJobs(app);
    return remote.listReceivedActivities().at(-1);
}

async function publishNote(fields?) {
    await publishTestPost(member, fields);
    return (await getLastActivity()).object;
}

const fetchJson = async (url) => (await fetchDocument(url)).json();

/** Verifies a request that the remote server received, with the key fetched unsigned. */
async function verifySignature({ method, url, headers }) {
    const parameters = Object.fromEntries(
        [...headers.signature.matchAll(/(\w+)="([^"]*)"/g)].map((match) => match.slice(1)),
    );
    const fields = { ...headers, '(request-target)': `${method.toLowerCase()} ${url}` };
    const signedText = parameters.headers
        .split(' ')
        .map((name) => `${name}: ${fields[name]}`)
        .join('\n');
    const { publicKey } = await fetchJson(parameters.keyId);
    return verify(
        'sha256',
        signedText,
        publicKey.publicKeyPem,
        Buffer.from(parameters.signature, 'base64'),
    );
}

describe('the actor', () => {
    it('has manuallyApprovesFollowers even when it is false', async () => {
        expect((await fetchJson(actorUri)).manuallyApprovesFollowers).toBe(false);
    });

    it('has an RSA-2048 key with the id <actor>#main-key', async () => {
        const { publicKey } = await fetchJson(actorUri);

        expect(publicKey.id).toBe(`${actorUri}#main-key`);
        expect(createPublicKey(publicKey.publicKeyPem).asymmetricKeyDetails.modulusLength).toBe(
            2048,
        );
    });

    it('answers 410 after deletion, and an unknown id answers 403', async () => {
        await member.delete('/me', { handle: member.handle });
        await waitForJobs(app);

        expect((await fetchDocument(actorUri)).status).toBe(410);
        expect((await fetchDocument(`${actorUri}0`)).status).toBe(403);
    });
});

describe('a Note', () => {
    it('attaches exactly one JPEG and links audio from its content', async () => {
        const note = await publishNote({ voiceNoteKey: await uploadTestAudio(member) });

        const audioResponse = await fetch(note.content.match(/href="(.+?)"/)[1]);
        expect(note.attachment).toMatchObject([{ type: 'Image', mediaType: 'image/jpeg' }]);
        expect(audioResponse.headers.get('content-type')).toBe('audio/mp4');
    });

    it('has an image URL without the media key that answers an unsigned HEAD', async () => {
        const { imageKey } = await publishTestPost(member);
        const [{ url }] = (await getLastActivity()).object.attachment;

        const response = await fetch(url, { method: 'HEAD' });

        const { rawPayload } = await member.get(`/media/${imageKey}`);
        expect(url).not.toContain(imageKey);
        expect(Number(response.headers.get('content-length'))).toBe(rawPayload.length);
    });

    it('has published, to and cc, with the full Public IRI', async () => {
        expect(await publishNote()).toMatchObject({
            published: '2027-03-01T10:00:00Z',
            to: PUBLIC,
            cc: `${actorUri}/followers`,
        });
    });

    it('is addressed to exactly the followers URL for a private account', async () => {
        await member.patch('/me', { isPrivate: true });

        const { to, cc } = await publishNote();

        const { followers } = await fetchJson(actorUri);
        expect({ to, cc }).toEqual({ to: followers, cc: followers });
    });

    it('has the full Public IRI and an attachment array when it is fetched', async () => {
        const note = await fetchJson((await publishNote()).id);

        expect(note).toMatchObject({ to: [PUBLIC], attachment: [{ type: 'Image' }] });
    });

    it('is listed in the paged outbox, newest first', async () => {
        const notes = await Array.fromAsync({ length: 6 }, () => publishNote());
        const outbox = await fetchJson((await fetchJson(actorUri)).outbox);

        const firstPage = await fetchJson(outbox.first);
        const lastPage = await fetchJson(firstPage.next);

        const items = [...firstPage.orderedItems, ...lastPage.orderedItems];
        expect(items.map(({ object }) => object.id)).toEqual(notes.map(({ id }) => id).reverse());
    });

    it('escapes the caption', async () => {
        const note = await publishNote({ caption: '<img src="x"> &\nmore' });

        expect(note.content).toBe('<p>&lt;img src=&quot;x&quot;&gt; &amp;<br>more</p>');
    });

    it('contains no location', async () => {
        const details = { includeLocation: true, lat: 46.48, lng: 11.77, placeName: 'Canazei' };

        expect(JSON.stringify(await publishNote({ details }))).not.toMatch(/Canazei|46\.48|11\.77/);
    });
});

describe('activities', () => {
    it('embeds the whole Follow in Accept', () => {
        expect(remote.listReceivedActivities()[0]).toMatchObject({
            type: 'Accept',
            object: incomingFollow,
        });
    });

    it('deletes a post with a Tombstone object', async () => {
        const post = await publishTestPost(member);

        await member.delete(`/posts/${post.id}`);

        expect(await getLastActivity()).toMatchObject({
            type: 'Delete',
            object: { type: 'Tombstone', id: getNoteUri(member, post) },
        });
    });

    it('deletes the account with a Person object', async () => {
        await member.delete('/me', { handle: member.handle });

        expect(await getLastActivity()).toMatchObject({
            type: 'Delete',
            object: { type: 'Person', id: actorUri },
        });
    });
});

describe('requests', () => {
    it('signs a delivery', async () => {
        await publishNote();

        expect(await verifySignature(remote.requests.at(-1))).toBe(true);
    });

    it('signs the GET of an actor', async () => {
        remote.createActor('carol');

        await searchAddress(member, `carol@${remote.listener.host}`);

        expect(
            await verifySignature(remote.requests.find(({ url }) => url === '/users/carol')),
        ).toBe(true);
    });

    it('serves NodeInfo', async () => {
        const { links } = await fetchJson(new URL('/.well-known/nodeinfo', actorUri));

        expect(await fetchJson(links[0].href)).toMatchObject({
            software: { name: 'shortroll' },
            protocols: ['activitypub'],
        });
    });
});

describe('the delivery queue', () => {
    it('keeps the order of activities through an outage and a restart', async () => {
        remote.listener.isDown = true;
        const post = await publishTestPost(member);
        await advanceTime(app, MINUTE_MS);
        await member.patch(`/posts/${post.id}`, { caption: 'Edited' });
        await member.delete(`/posts/${(await publishTestPost(member)).id}`);
        app = await restartTestApp(app);
        remote.requests = [];

        remote.listener.isDown = false;
        await advanceTime(app, MINUTE_MS);

        // The deleted post's Create is skipped.
        expect(remote.listReceivedActivities().map(({ type }) => type)).toEqual([
            'Create',
            'Update',
            'Delete',
        ]);
    });

    it('lets a slow server delay no other delivery and no local job', async () => {
        const otherRemote = await startRemoteServer();
        await otherRemote.sendActivity(app, otherRemote.createActor('bob'), {
            type: 'Follow',
            object: actorUri,
        });
        const slowResponse = Promise.withResolvers();
        remote.inboxStatus = slowResponse.promise;

        await publishTestPost(member);
        await member.delete(`/posts/${(await publishTestPost(member)).id}`);

        await vi.waitFor(() => {
            expect(otherRemote.listReceivedActivities().at(-1).type).toBe('Delete');
            expect(countRows(app, 'posts')).toBe(1);
        }, 15_000);
        slowResponse.resolve(202);
    });
});
