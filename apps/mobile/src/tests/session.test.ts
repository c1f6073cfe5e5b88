import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createSession } from '@/testing/factories';
import { FakeFeed } from '@/testing/FakeFeed';
import { getMountedCaptions, openFeed, pullToRefresh, readRow } from '@/testing/feedScreen';
import {
    advanceTime,
    pressButton,
    readPersistedData,
    runAndSettle,
    TestApp,
} from '@/testing/TestApp';

let app, posts;
beforeEach(async () => {
    app = new TestApp();
    posts = app.feed.publishPosts(3);
    await openFeed(app);
    await readRow(0);
});

async function signOut() {
    await runAndSettle(() => router.push('/settings'));
    await pressButton('Sign out');
}

async function expireSession() {
    const restoreRoute = app.server.failRoute('POST /feed/seen', 401, 'UNAUTHENTICATED');
    await pullToRefresh();
    restoreRoute();
}

it('keeps the session token out of AsyncStorage', async () => {
    expect(await readPersistedData()).not.toContain(app.session.token);
});

it('shows Welcome after a 401', async () => {
    await expireSession();

    expect(screen.getByLabelText('Create account')).toBeOnTheScreen();
});

it("keeps an expired session's seen queue for the same account", async () => {
    await expireSession();

    await app.signIn();

    expect(app.feed.listSeenPosts()).toEqual([posts[0]]);
});

it('leaves no account data on the device after sign-out', async () => {
    await signOut();

    expect(await readPersistedData()).toBe('');
    expect(await app.services.secureStorage.getItem('session')).toBeNull();
    expect(app.services.imageCache.clearImages).toHaveBeenCalledTimes(1);
    expect(app.services.files.deleteDownloads).toHaveBeenCalledTimes(1);
});

it.each([
    ['sign-out', signOut],
    ['an expired session', expireSession],
])(
    'gives the next account nothing of the previous one after %s',
    async (_description, endSession) => {
        await endSession();
        app.session = createSession();
        app.feed = new FakeFeed(app.server);
        // The failure makes the app fall back to whatever it has cached.
        app.server.failRoute('GET /feed');

        await app.signIn();
        await advanceTime(3000);

        expect(screen.getByText("Couldn't load more")).toBeOnTheScreen();
        expect(getMountedCaptions()).toEqual([]);
        expect(app.feed.seenPostIds.size).toBe(0);
    },
);
