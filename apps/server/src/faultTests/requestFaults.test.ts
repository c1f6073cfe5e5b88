import { once } from 'node:events';
import http from 'node:http';
import { MAX_IMAGE_BYTES } from '@shortroll/contracts/media';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { createImage, listMediaFiles, uploadFile } from '../testing/media.ts';
import { ProductionServer } from '../testing/productionServer.ts';
import { connectSocket } from '../testing/sockets.ts';
import { countRows, createTestApp } from '../testing/testApp.ts';

async function startServer(fileSizeLimit?) {
    const server = await new ProductionServer().start(fileSizeLimit);
    return { server, user: await server.signUp('member') };
}

/** Sends the first half of an upload, after the server has accepted the request's headers. */
async function startUpload(server, user) {
    const form = new FormData();
    form.append('file', new Blob([await createImage().jpeg().toBuffer()]));
    const encodedForm = new Response(form);
    const body = await encodedForm.bytes();
    const headers = {
        ...user.headers,
        ...Object.fromEntries(encodedForm.headers),
        expect: '100-continue',
    };
    const request = http.request(`${server.url}/media`, { method: 'POST', headers });
    await once(request, 'continue');
    await new Promise((resolve) => request.write(body.subarray(0, body.length / 2), resolve));
    return { request, finishUpload: () => request.end(body.subarray(body.length / 2)) };
}

async function expectNoMedia(server) {
    await server.stop('SIGTERM');
    const app = await createTestApp({ environment: { DATA_DIRECTORY: server.dataDirectory } });
    expect(countRows(app, 'media')).toBe(0);
    expect(listMediaFiles(app)).toEqual([]);
}

it('answers a failed disk write with an error and leaves no row or partial file', async () => {
    const { server, user } = await startServer(4096);
    const create = {
        width: 2000,
        height: 2000,
        channels: 3,
        noise: { type: 'gaussian', mean: 128, sigma: 60 },
    };

    const response = await uploadFile(
        user,
        await sharp({ create }).jpeg({ quality: 100 }).toBuffer(),
    );

    expect(response.json().code).toBe('INTERNAL_ERROR');
    await expectNoMedia(server);
});

it('leaves no row or partial file after an aborted upload', async () => {
    const { server, user } = await startServer();
    const { request } = await startUpload(server, user);

    await once(request.destroy(), 'error');

    expect((await user.get('/me')).statusCode).toBe(200);
    await expectNoMedia(server);
});

it('finishes a running request on SIGTERM and exits despite an open socket', async () => {
    const { server, user } = await startServer();
    await connectSocket(user);
    const { finishUpload } = await startUpload(server, user);

    const exitCode = server.stop('SIGTERM');
    await vi.waitFor(() => expect(user.get('/health')).rejects.toThrow(), 10_000);
    const [response] = await once(finishUpload(), 'response');
    response.resume();

    expect(response.statusCode).toBe(201);
    expect(await exitCode).toBe(0);
});

it.each([
    ['a body of ten times the byte limit', () => Buffer.alloc(10 * MAX_IMAGE_BYTES)],
    [
        'a PNG that decodes to 430 MB',
        () =>
            createImage({ width: 12_000, height: 12_000 }).png({ compressionLevel: 1 }).toBuffer(),
    ],
])('refuses %s in bounded memory', async (_description, createBytes) => {
    const { server, user } = await startServer();
    const bytes = await createBytes();

    const { result, growthMegabytes } = await server.measureRssGrowth(() =>
        uploadFile(user, bytes),
    );

    expect(result.statusCode).toBe(413);
    expect(growthMegabytes).toBeLessThan(150);
});

it('logs no token, email or query string', async () => {
    const { server, user } = await startServer();

    await user.get('/users?query=secret');
    await user.get('/unknown?secret');
    await server.stop('SIGTERM');

    expect(server.output).not.toMatch(new RegExp(`secret|example\\.com|${user.token}`));
});
