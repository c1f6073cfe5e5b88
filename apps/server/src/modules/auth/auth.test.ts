import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import { passwordCredentials } from '../../db/schema/auth.ts';
import { advanceTime, countRows, createTestApp } from '../../testing/testApp.ts';
import { createClient, createDevice, createTestUser } from '../../testing/users.ts';

const credentials = { email: 'name@example.com', password: 'correct horse' };

let app, client;
beforeEach(async () => {
    app = await createTestApp();
    client = createClient(app);
});

async function signUp(fields = {}) {
    const response = await client.post('/auth/signup', { ...credentials, ...fields });
    return createClient(app, response.json().token);
}

describe('POST /auth/signup', () => {
    it('creates a private account with federation off and no handle', async () => {
        const user = await signUp();

        const expectedDefaults = { handle: null, isPrivate: true, federationEnabled: false };
        expect((await user.get('/me')).json()).toMatchObject(expectedDefaults);
    });

    it('stores an Argon2id hash of the password', async () => {
        await signUp();

        const { passwordHash } = app.context.db.select().from(passwordCredentials).get();
        expect(passwordHash).toMatch(/^\$argon2id\$/);
    });

    it('refuses a registered email and stores no second account', async () => {
        await signUp();

        const response = await client.post('/auth/signup', credentials);

        expect(response.json().code).toBe('EMAIL_TAKEN');
        expect(countRows(app, 'actors')).toBe(1);
    });

    it.each([
        ['email', 'not an address'],
        ['password', 'short'],
        ['password', 'x'.repeat(129)],
    ])('names an invalid %s and stores nothing', async (field, value) => {
        const response = await client.post('/auth/signup', { ...credentials, [field]: value });

        expect(response.statusCode).toBe(400);
        expect(response.json().message).toContain(field);
        expect(countRows(app, 'actors')).toBe(0);
    });
});

describe('POST /auth/login', () => {
    it('ignores case and surrounding whitespace in the email', async () => {
        await signUp();

        const response = await client.post('/auth/login', {
            ...credentials,
            email: ' Name@Example.com ',
        });

        expect(response.statusCode).toBe(200);
    });

    it('accepts the password in another Unicode normalization form', async () => {
        await signUp({ password: 'crème brûlée'.normalize('NFC') });

        const password = 'crème brûlée'.normalize('NFD');
        const response = await client.post('/auth/login', { ...credentials, password });

        expect(response.statusCode).toBe(200);
    });

    it.each([{ password: 'incorrect' }, { email: 'other@example.com' }])(
        'refuses %o',
        async (fields) => {
            await signUp();

            const response = await client.post('/auth/login', { ...credentials, ...fields });

            expect(response.statusCode).toBe(401);
            expect(response.json().code).toBe('INVALID_CREDENTIALS');
        },
    );

    it('refuses the eleventh attempt in a minute', async () => {
        client = createClient(await createTestApp({ environment: { RATE_LIMIT_ENABLED: 'true' } }));

        const statusCodes = [];
        for (let attemptIndex = 0; attemptIndex < 11; attemptIndex++) {
            statusCodes.push((await client.post('/auth/login', credentials)).statusCode);
        }

        expect(statusCodes).toEqual([...Array(10).fill(401), 429]);
    });
});

describe('sessions', () => {
    it('ends only the current session on logout', async () => {
        const user = createTestUser(app);
        const otherDevice = createDevice(user);

        await user.post('/auth/logout');

        expect((await user.get('/me')).statusCode).toBe(401);
        expect((await otherDevice.get('/me')).statusCode).toBe(200);
    });

    it('expires a session after 90 days without use', async () => {
        const user = createTestUser(app);

        await advanceTime(app, 91 * DAY_MS);

        expect((await user.get('/me')).statusCode).toBe(401);
    });

    it('extends a session on use', async () => {
        const user = createTestUser(app);

        await advanceTime(app, 60 * DAY_MS);
        await user.get('/me');
        await advanceTime(app, 60 * DAY_MS);

        expect((await user.get('/me')).statusCode).toBe(200);
    });

    it('answers 403 on member routes before Profile setup', async () => {
        const user = await signUp();

        const response = await user.get('/feed');

        expect(response.statusCode).toBe(403);
        expect(response.json().code).toBe('PROFILE_REQUIRED');
    });
});
