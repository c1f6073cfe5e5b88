import type { Federation } from '@fedify/fedify';
import { Note } from '@fedify/vocab';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/App.ts';
import { serializeNote } from './documents/noteDocuments.ts';
import { getOutboxDocument } from './documents/outbox.ts';
import type { FederationRequest } from './documents/signedRequests.ts';
import { findFederatingMember } from './localActors.ts';

const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

type ActorRoute = { Params: { identifier: string } };
type NoteRoute = { Params: { identifier: string; id: string } };

/** Mastodon retries a 401 and can then mark the whole domain as unavailable. */
function createRefusal(): Response {
    return new Response('Forbidden', { status: 403 });
}

function createDocumentResponse(document: object | null): Response {
    const headers = { 'content-type': 'application/activity+json', 'cache-control': 'private' };
    return document ? Response.json(document, { headers }) : createRefusal();
}

function convertToFetchRequest(request: FastifyRequest, origin: string): Request {
    const headers = new Headers(
        Object.entries(request.headers).map(([name, value]) => [name, String(value)]),
    );
    // Signatures cover the public host, which a reverse proxy may have replaced.
    headers.set('host', new URL(origin).host);
    const body = request.body instanceof Buffer ? request.body : undefined;
    return new Request(origin + request.url, { method: request.method, headers, body });
}

/** Passes the WebFinger, NodeInfo and ActivityPub routes to Fedify. */
export function registerProtocolRoutes(app: App, federation: Federation<AppContext>): void {
    const { context } = app;

    function createRequestContext(request: FastifyRequest): FederationRequest {
        return federation.createContext(
            convertToFetchRequest(request, context.config.PUBLIC_URL),
            context,
        );
    }

    async function handleRequest(request: FastifyRequest): Promise<Response> {
        try {
            const response = await federation.fetch(
                convertToFetchRequest(request, context.config.PUBLIC_URL),
                {
                    contextData: context,
                    // A member with federation off is indistinguishable from an unknown id.
                    onNotFound: request.url.startsWith('/actors/') ? createRefusal : undefined,
                },
            );
            return response.status === 401 ? createRefusal() : response;
        } catch (error) {
            // Fedify throws for a document whose JSON-LD context it cannot load.
            request.log.warn({ err: error }, 'federation request failed');
            return new Response('Invalid document', { status: 400 });
        }
    }

    app.get('/.well-known/*', ROUTE_OPTIONS, handleRequest);
    app.get('/nodeinfo/2.1', ROUTE_OPTIONS, handleRequest);
    app.get('/actors/*', ROUTE_OPTIONS, handleRequest);

    app.get<ActorRoute>('/actors/:identifier/outbox', ROUTE_OPTIONS, async (request) =>
        createDocumentResponse(
            await getOutboxDocument(createRequestContext(request), request.params.identifier),
        ),
    );

    app.get<NoteRoute>('/actors/:identifier/notes/:id', ROUTE_OPTIONS, async (request) => {
        const note = await createRequestContext(request).getObject(Note, request.params);
        return createDocumentResponse(note && (await serializeNote(note)));
    });

    app.register(async (inboxScope) => {
        // The signature covers the exact bytes of the body.
        inboxScope.removeAllContentTypeParsers();
        inboxScope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
            done(null, body),
        );

        inboxScope.post('/inbox', ROUTE_OPTIONS, handleRequest);
        inboxScope.post<ActorRoute>('/actors/:identifier/inbox', ROUTE_OPTIONS, async (request) => {
            // The listeners run first, because Undo, Reject and Delete apply with federation off.
            const response = await handleRequest(request);
            return findFederatingMember(context.db, request.params.identifier)
                ? response
                : createRefusal();
        });
    });
}
