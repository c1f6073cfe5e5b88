import { generateKeyPairSync, hash, randomUUID, sign } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';
import { startHttpsServer } from './httpsServer.ts';
import { createImage } from './media.ts';

export const PUBLIC = 'https://www.w3.org/ns/activitystreams#Public';

const ACTIVITY_JSON = 'application/activity+json';
const CONTEXT = [
    'https://www.w3.org/ns/activitystreams',
    'https://w3id.org/security/v1',
    { sensitive: 'as:sensitive' },
];

const keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
const png = await createImage().png().toBuffer();

/** Another ActivityPub implementation. It shares no code with Fedify. */
export class RemoteServer {
    /** By URL. A number is answered as that status. */
    documents = new Map();
    requests = [];
    inboxStatus = 202;

    static async start() {
        const remote = new RemoteServer();
        remote.listener = await startHttpsServer((...parameters) =>
            remote.handleRequest(...parameters),
        );
        remote.origin = remote.listener.origin;
        return remote;
    }

    async handleRequest(request, response) {
        const { method, url, headers } = request;
        this.requests.push({ method, url, headers, body: await readText(request) });
        const document =
            method === 'POST'
                ? await this.inboxStatus
                : this.documents.get(decodeURIComponent(this.origin + url));
        if (typeof document === 'object') {
            response
                .writeHead(200, { 'content-type': ACTIVITY_JSON })
                .end(JSON.stringify({ '@context': CONTEXT, ...document }));
        } else if (document === undefined && /\.(png|jpe?g)$/.test(url)) {
            response.end(png);
        } else {
            response.writeHead(document ?? 404).end();
        }
    }

    createActor(name, fields = {}) {
        const id = fields.id ?? `${this.origin}/users/${name}`;
        const publicKeyPem = keyPair.publicKey.export({ type: 'spki', format: 'pem' });
        const actor = {
            id,
            type: 'Person',
            preferredUsername: name,
            inbox: `${id}/inbox`,
            followers: `${id}/followers`,
            endpoints: { sharedInbox: `${this.origin}/inbox` },
            ...fields,
            publicKey: { id: `${id}#main-key`, owner: id, publicKeyPem },
        };
        const webFingerUrl = `${this.origin}/.well-known/webfinger?resource=acct:${name}@${this.listener.host}`;
        this.documents.set(id, actor);
        this.documents.set(webFingerUrl, {
            links: [{ rel: 'self', type: ACTIVITY_JSON, href: id }],
        });
        return actor;
    }

    createNote(actor, fields = {}) {
        return {
            id: `${this.origin}/notes/${randomUUID()}`,
            type: 'Note',
            attributedTo: actor.id,
            to: [PUBLIC],
            cc: [actor.followers],
            content: '<p>Hello</p>',
            attachment: [
                { type: 'Document', mediaType: 'image/png', url: `${this.origin}/photo.png` },
            ],
            ...fields,
        };
    }

    /** Signs in the draft-cavage-http-signatures format that Mastodon uses. */
    sendSignedRequest(actor, url, { body, privateKey = keyPair.privateKey } = {}) {
        const { host, pathname, search } = new URL(url);
        const method = body ? 'post' : 'get';
        const headers = {
            date: new Date().toUTCString(),
            ...(body && { digest: `SHA-256=${hash('sha256', body, 'base64')}` }),
        };
        const signedFields = {
            '(request-target)': `${method} ${pathname}${search}`,
            host,
            ...headers,
        };
        const signedText = Object.entries(signedFields)
            .map((field) => field.join(': '))
            .join('\n');
        const signature = [
            `keyId="${actor.publicKey.id}"`,
            'algorithm="rsa-sha256"',
            `headers="${Object.keys(signedFields).join(' ')}"`,
            `signature="${sign('sha256', signedText, privateKey).toString('base64')}"`,
        ].join();
        return fetch(url, {
            method,
            body,
            headers: {
                ...headers,
                signature,
                accept: ACTIVITY_JSON,
                'content-type': ACTIVITY_JSON,
            },
        });
    }

    createActivityBody(actor, fields) {
        return JSON.stringify({
            '@context': CONTEXT,
            id: `${this.origin}/${randomUUID()}`,
            actor: actor.id,
            ...fields,
        });
    }

    /** Posts an activity to an inbox of `app` and waits for the jobs that it causes. */
    async sendActivity(app, actor, fields, inboxUrl = `${app.context.config.PUBLIC_URL}/inbox`) {
        const response = await this.sendSignedRequest(actor, inboxUrl, {
            body: this.createActivityBody(actor, fields),
        });
        await app.context.jobQueue.waitUntilIdle();
        return response;
    }

    listReceivedActivities() {
        return this.requests
            .filter(({ method }) => method === 'POST')
            .map(({ body }) => JSON.parse(body));
    }
}

export function getActorUri(user) {
    return `${user.app.context.config.PUBLIC_URL}/actors/${user.id}`;
}

export function getAddress(user) {
    return `${user.handle}@${new URL(getActorUri(user)).host}`;
}

export function fetchDocument(url) {
    return fetch(url, { headers: { accept: ACTIVITY_JSON } });
}

export function fetchWebFinger(user) {
    return fetch(
        new URL(`/.well-known/webfinger?resource=acct:${getAddress(user)}`, getActorUri(user)),
    );
}
