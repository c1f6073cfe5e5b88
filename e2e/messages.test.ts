import { expect } from '@playwright/test';
import { createImage } from '@shortroll/server/testing/media';
import { createTestUser } from '@shortroll/server/testing/users';
import { chooseFile, getButton, getField, getText } from './support/actions.ts';
import { test } from './support/fixtures.ts';

let sender, recipient, page;
test.beforeEach(async ({ app, openDevice }) => {
    sender = createTestUser(app, { handle: 'sender' });
    recipient = createTestUser(app);
    page = await openDevice(sender, { route: `/users/${recipient.id}` });
    await getButton(page, 'Message').click();
    await expect(getText(page, /^Say hello/)).toBeVisible();
});

async function sendText(text) {
    await getField(page, 'Message').fill(text);
    await getButton(page, 'Send').click();
}

test('acceptance check 8: an offline voice message is sent after the device reconnects', async ({
    openDevice,
}) => {
    const recipientPage = await openDevice(recipient, { route: '/messages' });
    await page.context().setOffline(true);
    await getButton(page, 'Record a voice message').click();
    await getButton(page, 'Stop recording').click();
    await getButton(page, 'Send').click();
    await expect(getText(page, 'Sending…')).toBeVisible();

    await page.context().setOffline(false);

    await expect(getText(page, /· Sent$/)).toBeVisible();
    await getButton(recipientPage, /sender/).click();
    await expect(getButton(recipientPage, 'Play voice message')).toBeVisible();
});

test('opening a thread clears the unread dot and tells the sender', async ({ openDevice }) => {
    await sendText('Hello');
    const recipientPage = await openDevice(recipient, { route: '/messages' });
    await expect(recipientPage.getByLabel('Unread', { exact: true })).toBeVisible();

    await getButton(recipientPage, /sender/).click();

    await expect(getText(page, /· Read$/)).toBeVisible();
    await expect(recipientPage.getByLabel('Unread', { exact: true })).toHaveCount(0);
});

test('a photo reaches the recipient', async ({ openDevice }) => {
    await chooseFile(page, 'Choose a photo', await createImage().jpeg().toBuffer());
    await expect(getButton(page, 'Remove photo')).toBeVisible();
    await getButton(page, 'Send').click();

    const recipientPage = await openDevice(recipient, { route: page.url() });

    await expect(
        recipientPage.getByRole('img', { name: 'Photo' }).locator('img[src^="blob:"]'),
    ).toBeVisible();
});

test('a blocked sender sees "Can\'t message this account."', async () => {
    await recipient.put(`/users/${sender.id}/block`);

    await sendText('Hello');

    await expect(getText(page, "Can't message this account.")).toBeVisible();
});
