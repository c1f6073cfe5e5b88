import { expect } from '@playwright/test';
import { buildDevApp } from '@shortroll/dev-server/devApp';
import { createTestUser } from '@shortroll/server/testing/users';
import { getButton, takePhoto } from './support/actions.ts';
import { API_PORT, API_URL } from './support/addresses.ts';
import { test } from './support/fixtures.ts';

let page;
test.beforeEach(async ({ app, openDevice }) => {
    page = await openDevice(createTestUser(app));
    await takePhoto(page);
    await getButton(page, 'Next').click();
});

async function expectExactlyOnePost() {
    await expect(getButton(page, 'Edit profile')).toBeVisible();
    await expect(getButton(page, 'Discard')).toHaveCount(0);
    await page.reload();
    await expect(getButton(page, /^Photo by/)).toHaveCount(1);
}

test('a lost response produces one post', async () => {
    await page.route(`${API_URL}/posts`, (route) => route.fetch().then(() => route.abort()), {
        times: 1,
    });

    await getButton(page, 'Publish').click();

    await expectExactlyOnePost();
});

test('an app restart in mid-upload produces one post', async () => {
    const uploadStart = Promise.withResolvers();
    await page.route(`${API_URL}/media`, () => uploadStart.resolve(), { times: 1 });
    await getButton(page, 'Publish').click();
    await uploadStart.promise;

    await page.goto('/profile');

    await expectExactlyOnePost();
});

test('a server restart between upload and publication produces one post', async ({
    app,
    config,
}) => {
    await page.route(`${API_URL}/posts`, (route) => app.close().then(() => route.continue()), {
        times: 1,
    });
    const failure = page.waitForEvent(
        'requestfailed',
        (request) => request.url() === `${API_URL}/posts`,
    );
    await getButton(page, 'Publish').click();
    await failure;

    await using restartedApp = await buildDevApp(config);
    await restartedApp.listen({ host: '127.0.0.1', port: API_PORT });

    await expectExactlyOnePost();
});
