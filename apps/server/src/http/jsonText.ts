import type { FastifyReply } from 'fastify';

/** Sends a response body that is already serialized. */
export function sendJsonText(reply: FastifyReply, json: string): void {
    reply.type('application/json; charset=utf-8').send(json);
}
