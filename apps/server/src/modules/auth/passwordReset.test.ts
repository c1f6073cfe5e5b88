import { beforeEach, expect, it } from 'vitest';
import { runAdminCommand } from '../../admin/commands.ts';
import { HOUR_MS } from '../../clock.ts';
import { advanceTime, createTestApp } from '../../testing/testApp.ts';
import { createClient } from '../../testing/users.ts';

const email = 'name@example.com';

let app, client, token, code;
beforeEach(async () => {
    app = await createTestApp();
    client = createClient(app);
    ({ token } = (await client.post('/auth/signup', { email, password: 'old password' })).json());
    code = await runAdminCommand(app.context, ['reset-code', 'Name@Example.com']);
});

const resetPassword = (typedCode = code) =>
    client.post('/auth/password-reset', { code: typedCode, password: 'new password' });

it('sets the password with a code typed in lower case and with spaces', async () => {
    await resetPassword(code.toLowerCase().replaceAll('-', ' '));

    expect((await client.post('/auth/login', { email, password: 'new password' })).statusCode).toBe(
        200,
    );
});

it('ends the existing sessions', async () => {
    await resetPassword();

    expect((await createClient(app, token).get('/me')).statusCode).toBe(401);
});

it.each([
    ['used', () => resetPassword()],
    ['expired', () => advanceTime(app, HOUR_MS)],
])('refuses a code that is %s', async (_state, invalidateCode) => {
    await invalidateCode();

    expect((await resetPassword()).json().code).toBe('INVALID_RESET_CODE');
});
