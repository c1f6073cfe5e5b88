import { expect } from '@playwright/test';
import { getFeedPostIds } from '@shortroll/server/testing/feed';
import { publishTestPost } from '@shortroll/server/testing/posts';
import { createTestUser, followUser } from '@shortroll/server/testing/users';
import { getButton, getField, getText, selectDialogOption } from './support/actions.ts';
import { test } from './support/fixtures.ts';

let owner, visitor, post;
test.beforeEach(async ({ app }) => {
    owner = createTestUser(app, { handle: 'owner', isPrivate: true });
    visitor = createTestUser(app, { handle: 'visitor' });
    post = await publishTestPost(owner);
});

test('acceptance check 7: following a private account sends a request and shows no posts', async ({
    openDevice,
}) => {
    const ownerPage = await openDevice(owner);
    const page = await openDevice(visitor, { route: '/search' });
    await getField(page, 'Search by handle').fill('@Owner');
    await getButton(page, /@owner/).click();

    await getButton(page, 'Follow').click();

    await expect(getButton(page, 'Requested')).toBeVisible();
    await expect(getText(page, 'This account is private')).toBeVisible();
    await expect(getButton(page, /^Photo by/)).toHaveCount(0);
    await getButton(ownerPage, 'Notifications, 1 unread').click();
    await expect(getText(ownerPage, '@visitor wants to follow you')).toBeVisible();
});

test("accepting a request delivers the owner's post", async ({ openDevice }) => {
    await visitor.put(`/users/${owner.id}/follow`);
    const page = await openDevice(owner, { route: '/notifications' });

    await getButton(page, 'Accept').click();

    await expect.poll(() => getFeedPostIds(visitor)).toEqual([post.id]);
});

test.describe('with an accepted follow', () => {
    test.beforeEach(() => followUser(visitor, owner));

    test('a comment appears under the post', async ({ openDevice }) => {
        const page = await openDevice(visitor, { route: `/posts/${post.id}` });

        await getField(page, 'Add a comment').fill('<b>Lovely</b>');
        await getButton(page, 'Send').click();

        await expect(getField(page, 'Add a comment')).toBeEmpty();
        await expect(getText(page, '<b>Lovely</b>')).toBeVisible();
    });

    test('a failed comment keeps its text', async ({ openDevice }) => {
        const page = await openDevice(visitor, { route: `/posts/${post.id}` });
        await getField(page, 'Add a comment').fill('Lovely');
        await page.context().setOffline(true);

        await getButton(page, 'Send').click();
        await selectDialogOption(page, 'OK');

        await expect(getField(page, 'Add a comment')).toHaveValue('Lovely');
    });

    test('the owner removes the follower', async ({ openDevice }) => {
        const page = await openDevice(owner, { route: '/profile' });

        await getButton(page, /Followers/).click();
        await getButton(page, 'Remove').click();
        await selectDialogOption(page, 'Remove');

        await expect(getText(page, 'No followers yet')).toBeVisible();
    });

    test('an account blocked from its profile is listed in Settings', async ({ openDevice }) => {
        const page = await openDevice(owner, { route: `/users/${visitor.id}` });

        await getButton(page, 'Account options').click();
        await selectDialogOption(page, 'Block account');
        await selectDialogOption(page, 'Block');
        await expect(page.getByTestId('feed-list')).toBeVisible();

        await page.goto('/settings/blocked');
        await expect(getText(page, '@visitor')).toBeVisible();
    });

    test('a report leads to a suspension notice on the open device', async ({
        app,
        openDevice,
    }) => {
        const ownerPage = await openDevice(owner);
        const page = await openDevice(visitor, { route: `/posts/${post.id}` });
        await getButton(page, 'Post options').click();
        await selectDialogOption(page, 'Report post');
        await getField(page, "What's wrong with this post?").fill('Spam');
        await getButton(page, 'Send report').click();
        await selectDialogOption(page, 'OK');

        const moderatorPage = await openDevice(createTestUser(app, { role: 'moderator' }), {
            route: '/settings',
        });
        await getButton(moderatorPage, 'Reports').click();
        await getButton(moderatorPage, 'Suspend user').click();
        await selectDialogOption(moderatorPage, 'Suspend');

        await expect(getText(ownerPage, 'Your account is suspended')).toBeVisible();
    });
});
