import { execFileSync } from 'node:child_process';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { API_URL, PREVIEW_PORT } from './addresses.ts';

const previewDirectory = path.join(import.meta.dirname, '../../dev/preview');

/** Global setup: builds and serves the browser preview. Returns the teardown function. */
export default async function startPreviewServer() {
    execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
        cwd: previewDirectory,
        env: {
            ...process.env,
            EXPO_PUBLIC_API_URL: API_URL,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
        },
    });
    const server = Fastify({ forceCloseConnections: true });
    await server.register(fastifyStatic, { root: path.join(previewDirectory, 'dist') });
    server.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
    await server.listen({ host: '127.0.0.1', port: PREVIEW_PORT });
    return () => server.close();
}
