import { getFeedPage } from '@shortroll/server/testing/feed';
import { publishTestPosts } from '@shortroll/server/testing/posts';
import {
    getButton,
    getField,
    openTab,
    scrollToCaughtUpCard,
    takePhoto,
} from '../support/actions.ts';
import { captureScreen, seededTest as test, signInSeedMember } from './capture.ts';

let maya, theo, page, post;
test.beforeEach(async ({ app, openDevice }) => {
    maya = signInSeedMember(app, 'maya');
    theo = signInSeedMember(app, 'theo');
    [post] = (await getFeedPage(maya)).posts;
    page = await openDevice(maya);
    await page.getByTestId('feed-card').first().waitFor();
});

test('feed and post', async ({ app }) => {
    await captureScreen(page, 'feed');
    await captureScreen(page, 'post', `/posts/${post.id}`);
    await getButton(page, 'Details').click();
    await captureScreen(page, 'post-details');
    await captureScreen(page, 'post-report', `/posts/${post.id}/report`);
    const [ownPost] = (await maya.get(`/users/${maya.id}/posts`)).json().posts;
    await captureScreen(page, 'post-edit', `/posts/${ownPost.id}/edit`);

    const [topPost] = (await getFeedPage(maya)).posts;
    await captureScreen(page, 'feed-not-seen-yet', '/');
    await scrollToCaughtUpCard(page);
    await page.getByText(/ left$/).waitFor({ state: 'hidden' });
    await captureScreen(page, 'feed-caught-up');
    await publishTestPosts(theo, 3);
    await captureScreen(page, 'feed-new-posts');
    await page.context().setOffline(true);
    await captureScreen(page, 'feed-offline');
    await page.context().setOffline(false);
    await signInSeedMember(app, topPost.author.handle).delete(`/posts/${topPost.id}`);
    await openTab(page, 'Feed');
    await page.getByText('This post is no longer available').waitFor();
    await captureScreen(page, 'feed-removed-post');
    await captureScreen(page, 'post-unavailable', `/posts/${topPost.id}`);
});

test('capture', async () => {
    await captureScreen(page, 'capture-camera', '/capture');
    await takePhoto(page);
    await page.getByRole('radio', { name: 'Nashville' }).click();
    await captureScreen(page, 'capture-filter');
    await getButton(page, 'Next').click();
    await getButton(page, 'Record voice note').click();
    await captureScreen(page, 'capture-extras');
    await getButton(page, 'Stop recording').click();
    await page.context().setOffline(true);
    await getButton(page, 'Publish').click();
    await captureScreen(page, 'profile-upload-queued');
    await openTab(page, 'Feed');
    await captureScreen(page, 'feed-upload-queued');
});

test('people, settings and messages', async ({ app }) => {
    await captureScreen(page, 'profile-own', '/profile');
    await captureScreen(page, 'profile-other', `/users/${theo.id}`);
    await captureScreen(page, 'profile-private', `/users/${signInSeedMember(app, 'noah').id}`);
    await maya.put(`/users/${signInSeedMember(app, 'omar').id}/block`);
    await theo.post(`/posts/${post.id}/reports`, { reason: "This isn't their photo." });
    for (const route of [
        'edit-profile',
        'followers',
        'following',
        'notifications',
        'settings',
        'settings/blocked',
        'settings/privacy',
        'settings/reports',
        'delete-account',
        'search',
    ]) {
        await captureScreen(page, route.replace('/', '-'), `/${route}`);
    }
    await getField(page, 'Search by handle').fill('t');
    await captureScreen(page, 'search-results');
    await getField(page, 'Search by handle').fill('ada@photos.example');
    await captureScreen(page, 'search-address');
    await getButton(page, 'Look up').click();
    await captureScreen(page, 'search-federation-off');

    await captureScreen(page, 'messages', '/messages');
    await getButton(page, /Theo/).click();
    await captureScreen(page, 'thread');
    await theo.put(`/users/${maya.id}/block`);
    await getField(page, 'Message').fill('See you at eight.');
    await getButton(page, 'Send').click();
    await getButton(page, 'Record a voice message').click();
    await getButton(page, 'Stop recording').click();
    await captureScreen(page, 'thread-failed');
});
