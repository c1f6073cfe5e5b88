import { screen } from '@testing-library/react-native';
import {
    flickToEnd,
    getMountedCaptions,
    openFeed,
    queryCaughtUpCard,
    readRow,
    scrollToRow,
} from '@/testing/feedScreen';
import { advanceTime, pressButton, runAndSettle, TestApp } from '@/testing/TestApp';

let app, posts;
beforeEach(async () => {
    app = new TestApp();
    posts = app.feed.publishPosts(25);
    await app.launch();
});

it('prefetches the photos of a page in list order, with the session token', () => {
    const expectedSources = posts.slice(0, 20).map((post) => ({
        uri: `https://shortroll.test/media/${post.imageKey}`,
        headers: { Authorization: `Bearer ${app.session.token}` },
    }));

    expect(app.services.imageCache.prefetchImage.mock.calls.flat()).toEqual(expectedSources);
});

it('draws the first post after GET /feed alone', async () => {
    const otherRoutes = Object.keys(app.server.routes).filter((route) => route !== 'GET /feed');
    const deliveryCallbacks = otherRoutes.map((route) => app.server.deferResponses(route));
    app.feed.publishPosts(1, 'New');

    await app.launch();
    const [topCaption] = getMountedCaptions();
    await runAndSettle(() => deliveryCallbacks.forEach((deliverResponses) => deliverResponses()));

    expect(topCaption).toBe('New 1');
});

describe('an offline cold start', () => {
    beforeEach(async () => {
        await app.setOnline(false);
        await openFeed(app);
    });

    it('shows the saved posts and the banner', () => {
        expect(getMountedCaptions()[0]).toBe('Post 1');
        expect(screen.getByText('Offline — showing saved posts.')).toBeOnTheScreen();
    });

    it('loads a photo from the URL under which it was cached', () => {
        const [prefetchedSource] = app.services.imageCache.prefetchImage.mock.calls[0];

        expect(screen.getAllByTestId('post-photo')[0].props.source).toMatchObject([
            prefetchedSource,
        ]);
    });

    it('does not end with the caught-up card', async () => {
        await flickToEnd();

        expect(screen.getByText("That's all your saved posts")).toBeOnTheScreen();
    });

    it('syncs what was seen after a restart and a reconnect', async () => {
        await readRow(0);
        await app.launch();

        await app.setOnline(true);

        expect(app.feed.listSeenPosts()).toEqual([posts[0]]);
    });

    it('continues paging from the cached pages after a reconnect', async () => {
        await flickToEnd();

        await app.setOnline(true);
        await flickToEnd();

        expect(screen.getByText('Post 25')).toBeOnTheScreen();
        expect(queryCaughtUpCard()).toBeOnTheScreen();
    });
});

it('recovers from an unreachable server on Retry', async () => {
    app.server.isReachable = false;
    await app.launch();
    app.server.isReachable = true;
    app.feed.publishPosts(1, 'New');

    await pressButton('Retry');

    expect(getMountedCaptions()[0]).toBe('New 1');
});

describe('a slow first page', () => {
    let deliverResponses;
    beforeEach(async () => {
        app.feed.publishPosts(1, 'New');
        deliverResponses = app.server.deferResponses('GET /feed');
        await app.launch();
    });
    afterEach(() => runAndSettle(deliverResponses));

    it('shows skeleton cards before 3 seconds', async () => {
        await advanceTime(2900);

        expect(screen.getAllByLabelText('Loading posts')).toHaveLength(2);
    });

    it('shows the cached pages after 3 seconds', async () => {
        await advanceTime(3000);

        expect(getMountedCaptions()[0]).toBe('Post 1');
    });

    it.each([
        { rowIndex: 0, expectedCaption: 'New 1' },
        { rowIndex: 1, expectedCaption: 'Post 1' },
    ])(
        'leaves $expectedCaption on top if it arrives at row $rowIndex',
        async ({ rowIndex, expectedCaption }) => {
            await advanceTime(3000);
            await scrollToRow(rowIndex);

            await runAndSettle(deliverResponses);

            expect(getMountedCaptions()[0]).toBe(expectedCaption);
        },
    );
});
