import { type Frame, type FrameSchema, HEARTBEAT_INTERVAL_MS } from '@shortroll/contracts/realtime';
import { create } from 'zustand';
import { API_URL } from '@/constants/environment';
import { getBackoffDelayMs } from '@/lib/backoff';

const REALTIME_URL = `${API_URL.replace(/^http/, 'ws')}/realtime`;
const RESPONSE_TIMEOUT_MS = 10_000;

type RealtimeState = {
    /** The open, authenticated socket. */
    socket: WebSocket | null;
    /** Connections lost or refused since the last successful authentication. */
    failureCount: number;
};

export const useRealtimeStore = create<RealtimeState>(() => ({ socket: null, failureCount: 0 }));

const frameListeners = new Set<(frame: Frame) => void>();

/** Calls `listener` with each server frame that matches `schema`. Returns the unsubscriber. */
export function subscribeToFrames<TFrame extends Frame>(
    schema: FrameSchema<TFrame>,
    listener: (frame: TFrame) => void,
): () => void {
    function handleFrame(frame: Frame): void {
        if (frame.type === schema.shape.type.value) {
            listener(schema.parse(frame));
        }
    }
    frameListeners.add(handleFrame);
    return () => void frameListeners.delete(handleFrame);
}

/** Has no effect while no socket is open. */
export function sendFrame<TFrame extends Frame>(frame: TFrame): void {
    useRealtimeStore.getState().socket?.send(JSON.stringify(frame));
}

/** Opens one socket. Calls `onFailure` if it closes or stops answering. Returns its closer. */
function openSocket(token: string, onFailure: () => void): () => void {
    const socket = new WebSocket(REALTIME_URL);
    let timer = setTimeout(handleFailure, RESPONSE_TIMEOUT_MS);

    function closeSocket(): void {
        clearTimeout(timer);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
    }

    function handleFailure(): void {
        closeSocket();
        onFailure();
    }

    function sendPing(): void {
        timer = setTimeout(handleFailure, RESPONSE_TIMEOUT_MS);
        socket.send(JSON.stringify({ type: 'ping' }));
    }

    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onclose = handleFailure;
    socket.onmessage = (event) => {
        clearTimeout(timer);
        timer = setTimeout(sendPing, HEARTBEAT_INTERVAL_MS);
        const frame: Frame = JSON.parse(event.data);
        if (frame.type === 'auth.ack') {
            useRealtimeStore.setState({ socket, failureCount: 0 });
        }
        frameListeners.forEach((listener) => listener(frame));
    };
    return closeSocket;
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function connectRealtime(token: string): () => void {
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let closeSocket = openSocket(token, scheduleReconnect);

    function scheduleReconnect(): void {
        const failureCount = useRealtimeStore.getState().failureCount + 1;
        useRealtimeStore.setState({ socket: null, failureCount });
        reconnectTimer = setTimeout(() => {
            closeSocket = openSocket(token, scheduleReconnect);
        }, getBackoffDelayMs(failureCount));
    }

    return () => {
        clearTimeout(reconnectTimer);
        closeSocket();
        useRealtimeStore.setState({ socket: null, failureCount: 0 });
    };
}
