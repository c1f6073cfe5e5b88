import { once } from 'node:events';

/** Opens a real WebSocket to `app`, which starts listening on loopback if necessary. */
export async function openSocket(app) {
    if (!app.server.listening) {
        await app.listen({ host: '127.0.0.1', port: 0 });
    }
    const socket = new WebSocket(`ws://127.0.0.1:${app.server.address().port}/realtime`);
    const frames = [];
    socket.addEventListener('message', ({ data }) => frames.push(JSON.parse(data)));
    const closeCode = new Promise((resolve) => {
        socket.addEventListener('close', ({ code }) => resolve(code));
    });
    await once(socket, 'open');

    const sendFrame = (frame) => socket.send(JSON.stringify(frame));

    /** Removes and returns the oldest received frame of `type`. */
    async function waitForFrame(type) {
        const hasType = (frame) => frame.type === type;
        while (!frames.some(hasType)) {
            await once(socket, 'message', { signal: AbortSignal.timeout(20_000) });
        }
        return frames.splice(frames.findIndex(hasType), 1)[0];
    }

    /** Returns the unconsumed frames that the server sent before this call. */
    async function listFrames() {
        sendFrame({ type: 'ping' });
        await waitForFrame('pong');
        return frames;
    }

    return {
        sendText: (text) => socket.send(text),
        sendFrame,
        waitForFrame,
        listFrames,
        closeCode,
    };
}

export async function connectSocket(user) {
    const socket = await openSocket(user.app);
    socket.sendFrame({ type: 'auth', token: user.token });
    await socket.waitForFrame('auth.ack');
    return socket;
}
