import websocket from '@fastify/websocket';
import { MAX_FRAME_BYTES } from '@shortroll/contracts/realtime';
import type { App } from '../../http/App.ts';
import { sendFrame } from './RealtimeHub.ts';
import { type FrameHandlers, serveSocket } from './socketSession.ts';

declare module 'fastify' {
    interface FastifyInstance {
        frameHandlers: FrameHandlers;
    }
}

export async function registerRealtimeModule(app: App): Promise<void> {
    await app.register(websocket, {
        options: { maxPayload: MAX_FRAME_BYTES },
        // These are protocol errors of a client, which the default handler logs as server errors.
        errorHandler: (_error, socket) => socket.close(),
    });
    app.decorate('frameHandlers', new Map());

    // React Native does not expose protocol-level pings, so the app sends its own.
    app.frameHandlers.set('ping', ({ socket }) => sendFrame(socket, { type: 'pong' }));

    app.get('/realtime', { websocket: true, config: { access: 'public' } }, (socket) =>
        serveSocket(app, socket, app.frameHandlers),
    );
}
