import { expect } from '@playwright/test';
import { publishTestPost, publishTestPosts } from '@shortroll/server/testing/posts';
import { createFollowFixture } from '@shortroll/server/testing/users';
import { getButton, getText, scrollFeedBy } from './support/actions.ts';
import { test } from './support/fixtures.ts';

let page, author, posts, card, initialPosition, releasePhotos;

// The member is reading the third post, and its photo has not loaded yet.
test.beforeEach(async ({ app, openDevice }) => {
    const fixture = await createFollowFixture(app);
    author = fixture.author;
    posts = await publishTestPosts(author, 8);
    page = await openDevice(fixture.viewer, { route: 'about:blank' });
    const photoGate = Promise.withResolvers();
    releasePhotos = photoGate.resolve;
    await page.route('**/media/*', (route) => photoGate.promise.then(() => route.continue()));
    await page.goto('/');

    await expect(getText(page, 'Post 5')).toBeAttached();
    await scrollFeedBy(page, 700);
    card = page.getByTestId('feed-card').filter({ hasText: 'Post 3' });
    initialPosition = await card.boundingBox();
});

test('a photo that loads moves nothing', async () => {
    releasePhotos();

    await expect(card.locator('img[src^="blob:"]')).toHaveJSProperty('complete', true);
    expect(await card.boundingBox()).toEqual(initialPosition);
});

test('a like moves nothing', async () => {
    await getButton(card, 'Like, 0 likes').click();

    await expect(getButton(card, 'Unlike, 1 like')).toBeVisible();
    expect(await card.boundingBox()).toEqual(initialPosition);
});

test('returning from Post detail moves nothing', async () => {
    await getButton(card, /^Photo by/).click();
    await expect(page.getByRole('heading', { name: 'Photo' })).toBeVisible();

    await page.goBack();

    await expect(card).toBeVisible();
    expect(await card.boundingBox()).toEqual(initialPosition);
});

test('a post that arrives moves nothing', async () => {
    await publishTestPost(author);

    await expect(getButton(page, '1 new post')).toBeVisible();
    expect(await card.boundingBox()).toEqual(initialPosition);
});

test('a deleted post above the viewport moves nothing', async () => {
    await author.delete(`/posts/${posts[0].id}`);

    await expect(getText(page, 'This post is no longer available')).toBeAttached();
    // In a browser, onLayout rounds the removed card's height to a whole pixel.
    expect(Math.abs((await card.boundingBox()).y - initialPosition.y)).toBeLessThanOrEqual(0.5);
});

test('the offline banner moves nothing', async () => {
    await page.context().setOffline(true);

    await expect(getText(page, 'Offline — showing saved posts.')).toBeVisible();
    expect(await card.boundingBox()).toEqual(initialPosition);
});
