import { expect } from '@playwright/test';
import { fetchWebFinger, getActorUri, RemoteServer } from '@shortroll/server/testing/RemoteServer';
import { createTestUser } from '@shortroll/server/testing/users';
import { getButton, getField, getText, openTab } from './support/actions.ts';
import { test } from './support/fixtures.ts';

let remote, alice, member;
test.beforeEach(async ({ app }) => {
    remote = await RemoteServer.start();
    alice = remote.createActor('alice');
    member = createTestUser(app, { federationEnabled: true });
});
test.afterEach(() => remote.listener.close());

test('acceptance check 9: switching federation off hides the remote follower and refuses a lookup', async ({
    app,
    openDevice,
}) => {
    await remote.sendActivity(app, alice, { type: 'Follow', object: getActorUri(member) });
    const page = await openDevice(member, { route: '/profile' });
    await expect(getButton(page, '1 Followers')).toBeVisible();
    expect((await fetchWebFinger(member)).status).toBe(200);

    await getButton(page, 'Settings').click();
    await page.getByRole('switch', { name: 'Federation' }).click();

    await page.goBack();
    await getButton(page, '0 Followers').click();
    await expect(getText(page, 'No followers yet')).toBeVisible();
    expect((await fetchWebFinger(member)).status).toBe(404);
});

test('a sensitive photo from an account found by its address is covered until tapped', async ({
    app,
    openDevice,
}) => {
    const page = await openDevice(member, { route: '/search' });
    await getField(page, 'Search by handle').fill(`@alice@${remote.listener.host}`);
    await getButton(page, 'Look up').click();
    await getButton(page, /alice/).click();
    await getButton(page, 'Follow').click();
    await expect.poll(() => remote.listReceivedActivities()).toHaveLength(1);
    await remote.sendActivity(app, alice, {
        type: 'Accept',
        object: remote.listReceivedActivities()[0],
    });
    await remote.sendActivity(app, alice, {
        type: 'Create',
        object: remote.createNote(alice, { sensitive: true }),
    });
    await page.goBack();
    await openTab(page, 'Feed');

    await getButton(page, /Sensitive photo/).click();

    await expect(getText(page, 'Sensitive photo')).toBeHidden();
    await expect(getButton(page, 'Photo by alice')).toBeVisible();
});
