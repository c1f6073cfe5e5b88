import { beforeEach, expect, it } from 'vitest';
import { createTestApp } from '../../testing/testApp.ts';
import { createTestUser } from '../../testing/users.ts';

let app, viewer;
beforeEach(async () => {
    app = await createTestApp();
    viewer = createTestUser(app);
    ['handle_two', 'handle', 'handlextwo'].forEach((handle) => createTestUser(app, { handle }));
});

async function searchHandles(query) {
    const { users } = (await viewer.get(`/users?query=${encodeURIComponent(query)}`)).json();
    return users.map((user) => user.handle);
}

it('finds handles by a typed prefix, the exact match first', async () => {
    expect(await searchHandles(' @Handle ')).toEqual(['handle', 'handle_two', 'handlextwo']);
});

it('treats an underscore as a literal character', async () => {
    expect(await searchHandles('handle_')).toEqual(['handle_two']);
});

it('treats a percent sign as a literal character', async () => {
    expect(await searchHandles('%')).toEqual([]);
});

it('omits a member who blocked the caller', async () => {
    await createTestUser(app, { handle: 'blocker' }).put(`/users/${viewer.id}/block`);

    expect(await searchHandles('blocker')).toEqual([]);
});
