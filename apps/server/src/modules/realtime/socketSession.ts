import type { WebSocket } from '@fastify/websocket';
import {
    AUTH_TIMEOUT_MS,
    authFrameSchema,
    type Frame,
    frameSchema,
    HEARTBEAT_INTERVAL_MS,
    UNAUTHORIZED_CLOSE_CODE,
} from '@shortroll/contracts/realtime';
import { MINUTE_MS } from '../../clock.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { App } from '../../http/App.ts';
import { assertAccess } from '../auth/accessControl.ts';
import { authenticateToken } from '../auth/sessions.ts';
import { describeFrameError } from './frameErrors.ts';
import { type Connection, sendFrame } from './RealtimeHub.ts';

const MAX_FRAMES_PER_MINUTE = 300;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** Handlers of client frames, by frame type. Each handler validates the rest of its frame. */
export type FrameHandlers = Map<string, (connection: Connection, frame: Frame) => void>;

/** Terminates a socket that leaves a protocol-level ping unanswered for a whole interval. */
function startHeartbeat(socket: WebSocket): void {
    let isAwaitingPong = false;
    const heartbeatTimer = setInterval(() => {
        if (isAwaitingPong) {
            socket.terminate();
            return;
        }
        isAwaitingPong = true;
        socket.ping();
    }, HEARTBEAT_INTERVAL_MS);
    socket.on('pong', () => {
        isAwaitingPong = false;
    });
    socket.once('close', () => clearInterval(heartbeatTimer));
}

function limitFrameRate(socket: WebSocket): void {
    let frameCount = 0;
    const windowTimer = setInterval(() => {
        frameCount = 0;
    }, MINUTE_MS);
    socket.on('message', () => {
        frameCount++;
        if (frameCount > MAX_FRAMES_PER_MINUTE) {
            socket.close(POLICY_VIOLATION_CLOSE_CODE);
        }
    });
    socket.once('close', () => clearInterval(windowTimer));
}

function authenticateSocket({ context }: App, socket: WebSocket, frame: Frame): Connection {
    const { viewer, sessionId } = authenticateToken(context, authFrameSchema.parse(frame).token);
    assertAccess(viewer, 'member');
    const connection = { socket, actor: viewer, sessionId };
    context.realtime.addConnection(connection);
    sendFrame(socket, { type: 'auth.ack' });
    return connection;
}

function dispatchFrame(handlers: FrameHandlers, connection: Connection, frame: Frame): void {
    const handleFrame = handlers.get(frame.type);
    if (!handleFrame) {
        throw new ApiError(400, 'INVALID_INPUT', `type ${frame.type} is not a client frame type`);
    }
    handleFrame(connection, frame);
}

/** Requires an `auth` frame first, then passes each frame to its handler. */
export function serveSocket(app: App, socket: WebSocket, handlers: FrameHandlers): void {
    let connection: Connection | undefined;
    const authTimer = setTimeout(() => socket.close(UNAUTHORIZED_CLOSE_CODE), AUTH_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(authTimer));
    startHeartbeat(socket);
    if (app.context.config.RATE_LIMIT_ENABLED) {
        limitFrameRate(socket);
    }

    socket.on('message', (data: Buffer) => {
        // A client can keep sending during the closing handshake, after its session has ended.
        if (socket.readyState !== socket.OPEN) {
            return;
        }
        try {
            const frame = frameSchema.parse(JSON.parse(data.toString()));
            if (connection) {
                dispatchFrame(handlers, connection, frame);
            } else {
                connection = authenticateSocket(app, socket, frame);
                clearTimeout(authTimer);
            }
        } catch (error) {
            sendFrame(socket, { type: 'error', ...describeFrameError(app.log, error) });
            if (!connection) {
                socket.close(UNAUTHORIZED_CLOSE_CODE);
            }
        }
    });
}
