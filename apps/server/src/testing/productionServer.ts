import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './testApp.ts';
import { createClient } from './users.ts';

/** `npm start` in a child process. It has the members of a Fastify app that the test helpers use. */
export class ProductionServer {
    output = '';

    constructor(dataDirectory = createTemporaryDirectory()) {
        this.dataDirectory = dataDirectory;
        this.environment = {
            PUBLIC_URL: 'https://shortroll.test',
            DATA_DIRECTORY: dataDirectory,
            PORT: '0',
            RATE_LIMIT_ENABLED: 'false',
        };
        onTestFinished(() => this.stop('SIGKILL'));
    }

    /** `fileSizeLimit` is the argument of `ulimit -f`, in 512-byte blocks. */
    async start(fileSizeLimit = 'unlimited') {
        const command = [process.execPath, path.join(import.meta.dirname, '../main.ts')];
        this.child = spawn(
            '/bin/sh',
            ['-c', `ulimit -f ${fileSizeLimit}; exec "$0" "$1"`, ...command],
            { env: this.environment },
        );
        this.exit = once(this.child, 'close');
        this.child.stdout.on('data', (chunk) => (this.output += chunk));
        const [listenMessage] = await once(this.child.stdout, 'data');
        const [url, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(listenMessage);
        this.url = url;
        this.server = { listening: true, address: () => ({ port }) };
        return this;
    }

    /** Resolves to the exit code. */
    async stop(signal) {
        this.child.kill(signal);
        return (await this.exit)[0];
    }

    async inject({ method, url, headers, payload }) {
        const isJson = payload !== undefined && !(payload instanceof FormData);
        const response = await fetch(this.url + url, {
            method,
            headers: { ...headers, ...(isJson && { 'content-type': 'application/json' }) },
            body: isJson ? JSON.stringify(payload) : payload,
        });
        const rawPayload = Buffer.from(await response.arrayBuffer());
        return { statusCode: response.status, rawPayload, json: () => JSON.parse(rawPayload) };
    }

    async signUp(handle) {
        const credentials = { email: `${handle}@example.com`, password: 'correct horse' };
        const { token, user } = (await createClient(this).post('/auth/signup', credentials)).json();
        const member = { ...createClient(this, token), id: user.id };
        await member.patch('/me', { handle, isPrivate: false });
        return member;
    }

    getRssMegabytes() {
        return Number(execFileSync('ps', ['-o', 'rss=', '-p', String(this.child.pid)])) / 1024;
    }

    /** Samples the resident set size while `operation` runs. */
    async measureRssGrowth(operation) {
        const samples = [this.getRssMegabytes()];
        const timer = setInterval(() => samples.push(this.getRssMegabytes()), 100);
        const result = await operation().finally(() => clearInterval(timer));
        return {
            result,
            growthMegabytes: Math.max(...samples, this.getRssMegabytes()) - samples[0],
        };
    }
}
