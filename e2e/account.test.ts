import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';
import { runAdminCommand } from '@shortroll/server/admin/commands';
import { createActiveMember } from '@shortroll/server/testing/accountData';
import { createImage } from '@shortroll/server/testing/media';
import { countRows } from '@shortroll/server/testing/testApp';
import {
    chooseFile,
    getButton,
    getField,
    getText,
    selectDialogOption,
    submitCredentials,
} from './support/actions.ts';
import { test } from './support/fixtures.ts';

let member, friend;
test.beforeEach(async ({ app }) => {
    ({ member, friend } = await createActiveMember(app));
});

test('acceptance check 10: deletion signs out, removes posts and messages, and ends sign-in', async ({
    app,
    openDevice,
}) => {
    const friendPage = await openDevice(friend);
    await expect(getText(friendPage, 'canary caption')).toBeVisible();
    const page = await openDevice(member, { route: '/settings' });

    await getButton(page, 'Delete account').click();
    await getField(page, 'Your handle').fill('canary');
    await getButton(page, 'Delete my account').click();

    await expect(getText(friendPage, 'canary caption')).toBeHidden();
    await expect.poll(() => countRows(app, 'messages')).toBe(0);
    await submitCredentials(page, 'Sign in', 'canary@example.com');
    await expect(getText(page, "That email and password don't match.")).toBeVisible();
});

test('Export data delivers a ZIP archive', async ({ openDevice }) => {
    const page = await openDevice(member, { route: '/settings' });
    const download = page.waitForEvent('download');

    await getButton(page, 'Export data').click();

    const postsJson = execFileSync('unzip', ['-p', await (await download).path(), 'posts.json']);
    expect(JSON.parse(postsJson)).toMatchObject([{ caption: 'canary caption' }]);
});

test("the operator's reset code signs the member in", async ({ app, page }) => {
    await page.goto('/sign-in');
    await getButton(page, 'Forgot password?').click();

    await getField(page, 'Reset code').fill(
        await runAdminCommand(app.context, ['reset-code', 'canary@example.com']),
    );
    await getField(page, 'New password').fill('another password');
    await getButton(page, 'Set password').click();

    await expect(page.getByTestId('feed-card')).toBeVisible();
});

test('Edit profile saves a name and an avatar', async ({ openDevice }) => {
    const { avatarKey } = (await member.get('/me')).json();
    const page = await openDevice(member, { route: '/profile' });
    await getButton(page, 'Edit profile').click();

    await chooseFile(page, 'Change photo', await createImage().jpeg().toBuffer());
    await getField(page, 'Name').fill('New name');
    await getButton(page, 'Save').click();

    await expect(page.getByRole('heading', { name: 'New name' })).toBeVisible();
    expect((await member.get('/me')).json().avatarKey).not.toBe(avatarKey);
});

test('leaving Edit profile with unsaved text asks first', async ({ openDevice }) => {
    const page = await openDevice(member, { route: '/profile' });
    await getButton(page, 'Edit profile').click();
    await getField(page, 'Name').fill('Unsaved');

    await page.getByLabel(/back$/i).click();
    await selectDialogOption(page, 'Discard');

    await expect(page.getByRole('heading', { name: 'canary name' })).toBeVisible();
});
