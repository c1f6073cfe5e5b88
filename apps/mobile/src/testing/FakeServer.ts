import { AxiosError } from 'axios';
import { httpClient } from '@/api/client';

/**
 * Replaces the HTTP and WebSocket transports, so that tests control timing and failures.
 * `routes` maps "METHOD /path" to a function from the request to the response body.
 */
export class FakeServer {
    routes = { 'POST /auth/logout': () => '' };
    requests = [];
    sockets = [];
    receivedFrames = [];
    isReachable = true;

    constructor() {
        httpClient.defaults.adapter = (config) => this.handleRequest(config);
        globalThis.WebSocket = jest.fn(() => this.createSocket());
    }

    async handleRequest(config) {
        const route = `${config.method.toUpperCase()} ${config.url}`;
        const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
        const request = { route, body, params: config.params ?? {} };
        try {
            if (!this.isReachable) {
                throw new Error('connection refused');
            }
            this.requests.push(request);
            return { status: 200, data: await this.routes[route](request), headers: {}, config };
        } catch (error) {
            throw new AxiosError(error.message, undefined, config, undefined, error.response);
        }
    }

    createSocket() {
        const socket = {
            close: jest.fn(),
            send: (text) => {
                const frame = JSON.parse(text);
                const replyType = { auth: 'auth.ack', ping: 'pong' }[frame.type];
                this.receivedFrames.push(frame);
                if (replyType && this.isReachable) {
                    setTimeout(() => this.sendFrame({ type: replyType }));
                }
            },
        };
        this.sockets.push(socket);
        setTimeout(() => (this.isReachable ? socket.onopen : socket.onclose)?.());
        return socket;
    }

    sendFrame(frame) {
        this.sockets.at(-1).onmessage?.({ data: JSON.stringify(frame) });
    }

    listRequests(route) {
        return this.requests.filter((request) => request.route === route);
    }

    /** Computes responses of `route` at once but delivers them when the returned function is called. */
    deferResponses(route) {
        const { promise, resolve } = Promise.withResolvers();
        const handleRoute = this.routes[route];
        this.routes[route] = (request) => {
            const response = handleRoute(request);
            return promise.then(() => response);
        };
        return resolve;
    }

    /** Makes `route` fail until the returned function is called. */
    failRoute(route, status = 500, code = 'INTERNAL_ERROR') {
        const handleRoute = this.routes[route];
        this.routes[route] = () => Promise.reject({ response: { status, data: { code } } });
        return () => void (this.routes[route] = handleRoute);
    }
}
