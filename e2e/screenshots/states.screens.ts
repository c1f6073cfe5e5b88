import { getSeedPhoto } from '@shortroll/dev-server/seed/photos';
import { uploadTestAudio } from '@shortroll/server/testing/audio';
import { uploadFile } from '@shortroll/server/testing/media';
import { publishTestPost } from '@shortroll/server/testing/posts';
import { RemoteServer } from '@shortroll/server/testing/RemoteServer';
import { createFollowFixture, createTestUser } from '@shortroll/server/testing/users';
import { getButton, openTab } from '../support/actions.ts';
import { API_URL } from '../support/addresses.ts';
import { test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('signing in', async ({ app, page, openDevice }) => {
    for (const name of ['welcome', 'sign-in', 'forgot-password', 'sign-up']) {
        await captureScreen(page, name, `/${name}`);
    }
    await getButton(page, 'Create account').click();
    await captureScreen(page, 'sign-up-invalid');
    await captureScreen(
        await openDevice(createTestUser(app, { handle: null, isPrivate: true })),
        'profile-setup',
        '/',
    );
    await captureScreen(
        await openDevice(createTestUser(app, { status: 'suspended' })),
        'suspended',
        '/',
    );
});

test('empty, loading and error states', async ({ app, openDevice }) => {
    const page = await openDevice(createTestUser(app, { handle: 'ada', role: 'moderator' }));
    await captureScreen(page, 'empty-feed', '/');
    for (const route of [
        'profile',
        'messages',
        'notifications',
        'followers',
        'following',
        'settings/blocked',
        'settings/reports',
    ]) {
        await captureScreen(page, `empty-${route.replace('/', '-')}`, `/${route}`);
    }
    await page.evaluate(() => localStorage.setItem('deniedPermissions', 'camera'));
    await captureScreen(page, 'capture-denied', '/capture');

    const failingPage = await openDevice(createTestUser(app), { route: 'about:blank' });
    const failure = Promise.withResolvers();
    await failingPage.route(`${API_URL}/**`, (route) => failure.promise.then(() => route.abort()));
    await failingPage.goto('/');
    await failingPage.getByTestId('feed-list').waitFor();
    await captureScreen(failingPage, 'feed-loading');
    failure.resolve();
    await captureScreen(failingPage, 'feed-unreachable');
    await openTab(failingPage, 'Messages');
    await captureScreen(failingPage, 'messages-unreachable');
});

test('long, emoji and right-to-left text at 320 and 430 points', async ({ app, openDevice }) => {
    const { viewer, author } = await createFollowFixture(app, {
        handle: 'w'.repeat(30),
        displayName: 'Maximiliane von Hohenzollern-Sigmaringen 🌄🌄',
        bio: 'أحب التصوير والسفر إلى الجبال والبحر. '.repeat(4),
    });
    const post = await publishTestPost(author, {
        imageKey: (await uploadFile(author, await getSeedPhoto(1))).json().key,
        caption: 'צילום מהטיול האחרון שלנו בהרים 🌄 '.repeat(5),
        ambientAudioKey: await uploadTestAudio(author),
        voiceNoteKey: await uploadTestAudio(author),
    });
    const page = await openDevice(viewer, { route: 'about:blank' });
    for (const [name, route] of Object.entries({
        feed: '/',
        profile: `/users/${author.id}`,
        post: `/posts/${post.id}`,
    })) {
        await page.goto(route, { waitUntil: 'networkidle' });
        for (const viewport of [
            { width: 320, height: 568 },
            { width: 430, height: 844 },
        ]) {
            await page.setViewportSize(viewport);
            await captureScreen(page, `width-${viewport.width}-${name}`);
        }
    }
});

test('remote accounts', async ({ app, openDevice }) => {
    const remote = await RemoteServer.start();
    const alice = remote.createActor('alice', { name: 'Alice Marsh' });
    const member = createTestUser(app, { federationEnabled: true });
    const [{ id }] = (await member.get(`/users?query=alice@${remote.listener.host}`)).json().users;
    const page = await openDevice(member);
    await captureScreen(page, 'remote-profile', `/users/${id}`);

    await member.put(`/users/${id}/follow`);
    await app.context.jobQueue.waitUntilIdle();
    await remote.sendActivity(app, alice, {
        type: 'Accept',
        object: remote.listReceivedActivities()[0],
    });
    const attachment = Array(3).fill(remote.createNote(alice).attachment[0]);
    for (const fields of [{ sensitive: true, summary: 'A large spider' }, { attachment }]) {
        await remote.sendActivity(app, alice, {
            type: 'Create',
            object: remote.createNote(alice, fields),
        });
    }
    await captureScreen(page, 'remote-feed', '/');
    remote.listener.close();
});
