import type { WebSocket } from '@fastify/websocket';
import { type Frame, UNAUTHORIZED_CLOSE_CODE } from '@shortroll/contracts/realtime';
import type { Actor } from '../../db/schema/actors.ts';

export type Connection = {
    socket: WebSocket;
    actor: Pick<Actor, 'id' | 'publicId'>;
    sessionId: number;
};

export function sendFrame<TFrame extends Frame>(socket: WebSocket, frame: TFrame): void {
    socket.send(JSON.stringify(frame));
}

/** The authenticated WebSocket connections, by actor. */
export class RealtimeHub {
    readonly #connectionsByActorId = new Map<number, Set<Connection>>();

    /** Tracks `connection` until its socket closes. */
    addConnection(connection: Connection): void {
        const connections = this.#connectionsByActorId.get(connection.actor.id) ?? new Set();
        this.#connectionsByActorId.set(connection.actor.id, connections.add(connection));
        connection.socket.once('close', () => {
            connections.delete(connection);
            if (connections.size === 0) {
                this.#connectionsByActorId.delete(connection.actor.id);
            }
        });
    }

    /** Sends `frame` to every connected device of the actor. */
    sendToActor<TFrame extends Frame>(actorId: number, frame: TFrame): void {
        for (const { socket } of this.#connectionsByActorId.get(actorId) ?? []) {
            sendFrame(socket, frame);
        }
    }

    /** Closes the connections of one session, or of all sessions if `sessionId` is omitted. */
    closeConnections(actorId: number, sessionId?: number): void {
        for (const connection of this.#connectionsByActorId.get(actorId) ?? []) {
            if (sessionId === undefined || connection.sessionId === sessionId) {
                connection.socket.close(UNAUTHORIZED_CLOSE_CODE);
            }
        }
    }
}
