import { beforeEach, expect, it } from 'vitest';
import { createTestApp } from '../testing/testApp.ts';
import { createTestUser } from '../testing/users.ts';

let app;
beforeEach(async () => {
    app = await createTestApp();
});

function postRawJson(payload) {
    const headers = { 'content-type': 'application/json' };
    return app.inject({ method: 'POST', url: '/auth/login', headers, payload });
}

it('serves an OpenAPI document generated from the contracts', async () => {
    const { paths } = (await app.inject('/openapi.json')).json();

    const { schema } = paths['/feed'].get.responses[200].content['application/json'];
    expect(schema.required).toEqual(['posts', 'nextPageToken', 'summary']);
});

it('answers an unknown route in the error format', async () => {
    const response = await app.inject('/unknown');

    expect(response.statusCode).toBe(404);
    expect(response.json()).toEqual({ code: 'NOT_FOUND', message: expect.any(String) });
});

it('answers malformed JSON in the error format', async () => {
    const response = await postRawJson('{"email":');

    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual({ code: 'INVALID_INPUT', message: expect.any(String) });
});

it('refuses a JSON body over 1 MB', async () => {
    const response = await postRawJson(JSON.stringify({ email: 'a'.repeat(2 ** 20) }));

    expect(response.json().code).toBe('PAYLOAD_TOO_LARGE');
});

it('names a malformed pageToken', async () => {
    const response = await createTestUser(app).get('/feed?pageToken=invalid');

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('pageToken');
});
