import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import { getSeedEmail, SEED_ACCOUNTS, SEED_PASSWORD } from './server/seed/accounts.ts';

const API_PORT = 3000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function getLanAddress(): string {
    const addresses = Object.values(networkInterfaces()).flat();
    const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
    if (!lanAddress) {
        throw new Error('--lan requires a network interface with an external IPv4 address');
    }
    return lanAddress.address;
}

const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
});
const host = options.lan ? getLanAddress() : '127.0.0.1';
const apiUrl = `http://${host}:${API_PORT}`;
const expoEnvironment = {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
};

console.log(`
Shortroll
  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro (phone)     http://${options.lan ? host : 'localhost'}:${METRO_PORT}
  API               ${apiUrl}

Test logins, all with the password "${SEED_PASSWORD}"
${SEED_ACCOUNTS.map(({ handle, note = '' }) => `  ${getSeedEmail(handle).padEnd(22)}${note}`).join('\n')}
`);

const { result } = concurrently(
    [
        {
            name: 'server',
            command: `node dev/server/main.ts ${options.reset ? '--reset' : ''}`,
            env: { PUBLIC_URL: apiUrl, HOST: host, PORT: String(API_PORT) },
        },
        {
            name: 'metro',
            cwd: 'apps/mobile',
            command: `expo start --dev-client --port ${METRO_PORT} --host ${options.lan ? 'lan' : 'localhost'}`,
            env: expoEnvironment,
        },
        {
            name: 'preview',
            cwd: 'dev/preview',
            command: `expo start --port ${PREVIEW_PORT} --host localhost`,
            env: expoEnvironment,
        },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
    process.exitCode = 1;
});
