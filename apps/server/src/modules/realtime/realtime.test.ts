import { MAX_FRAME_BYTES, UNAUTHORIZED_CLOSE_CODE } from '@shortroll/contracts/realtime';
import { beforeEach, expect, it } from 'vitest';
import { connectSocket, openSocket } from '../../testing/sockets.ts';
import { createTestApp } from '../../testing/testApp.ts';
import { createDevice, createTestUser } from '../../testing/users.ts';

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

let app, user;
beforeEach(async () => {
    app = await createTestApp();
    user = createTestUser(app);
});

it.each([{ type: 'auth', token: 'invalid' }, { type: 'ping' }])(
    'closes a socket whose first frame is %o',
    async (frame) => {
        const socket = await openSocket(app);

        socket.sendFrame(frame);

        expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
    },
);

it('closes a socket that sends no auth frame', async () => {
    const socket = await openSocket(app);

    expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

it.each(['not json', 'null', '{"type":"unknown"}'])(
    'answers the frame %s with an error',
    async (text) => {
        const socket = await connectSocket(user);

        socket.sendText(text);

        expect(await socket.listFrames()).toMatchObject([{ type: 'error', code: 'INVALID_INPUT' }]);
    },
);

it('closes a socket that sends an oversized frame', async () => {
    const socket = await connectSocket(user);

    socket.sendText('x'.repeat(MAX_FRAME_BYTES + 1));

    expect(await socket.closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
});

it('closes a socket that sends over 300 frames in a minute', async () => {
    const limitedApp = await createTestApp({ environment: { RATE_LIMIT_ENABLED: 'true' } });
    const socket = await connectSocket(createTestUser(limitedApp));

    for (let frameIndex = 0; frameIndex < 300; frameIndex++) {
        socket.sendFrame({ type: 'ping' });
    }

    expect(await socket.closeCode).toBe(POLICY_VIOLATION_CLOSE_CODE);
});

it('closes only the socket of the session that logs out', async () => {
    const socket = await connectSocket(user);
    const otherSocket = await connectSocket(createDevice(user));

    await user.post('/auth/logout');

    expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
    expect(await otherSocket.listFrames()).toEqual([]);
});
