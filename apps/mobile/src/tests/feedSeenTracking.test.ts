import { screen } from '@testing-library/react-native';
import { PostHeader } from '@/components/post/PostHeader';
import {
    flickToEnd,
    getMountedCaptions,
    loadMountedPhotos,
    openFeed,
    pullToRefresh,
    readRow,
    scrollToRow,
    SEEN_SYNC_TIME_MS,
} from '@/testing/feedScreen';
import { advanceTime, pressButton, TestApp } from '@/testing/TestApp';

// Every card renders one PostHeader, so its call count is the number of card renders.
jest.mock('@/components/post/PostHeader', () => ({
    PostHeader: jest.fn(jest.requireActual('@/components/post/PostHeader').PostHeader),
}));

let app, posts;
beforeEach(() => {
    app = new TestApp();
    posts = app.feed.publishPosts(10);
});

async function getSyncedSeenPosts() {
    await advanceTime(SEEN_SYNC_TIME_MS);
    return app.feed.listSeenPosts();
}

describe('the 50% for 1 second rule', () => {
    it('marks both cards that are exactly 50% visible', async () => {
        await openFeed(app);

        await scrollToRow(0.5);

        expect(await getSyncedSeenPosts()).toEqual(posts.slice(0, 2));
    });

    it('does not mark a card that is 49% visible', async () => {
        await openFeed(app);

        await scrollToRow(0.49);

        expect(await getSyncedSeenPosts()).toEqual([posts[0]]);
    });

    it('does not mark a card that is visible for 900 ms', async () => {
        await openFeed(app);

        await advanceTime(900);
        await scrollToRow(1);

        expect(await getSyncedSeenPosts()).toEqual([posts[1]]);
    });

    it('does not restart the timer when a neighbour becomes visible', async () => {
        await openFeed(app);

        await advanceTime(600);
        await scrollToRow(0.5);
        await advanceTime(400);
        await scrollToRow(2);

        expect(await getSyncedSeenPosts()).toEqual([posts[0], posts[2]]);
    });

    it('marks nothing while another tab is focused', async () => {
        await openFeed(app);

        await pressButton('Search');

        expect(await getSyncedSeenPosts()).toEqual([]);
    });

    it('marks nothing while the app is in the background', async () => {
        await openFeed(app);

        await app.setForeground(false);

        expect(await getSyncedSeenPosts()).toEqual([]);
    });

    it('does not mark a card whose photo has not loaded', async () => {
        await app.launch();

        await scrollToRow(0);

        expect(await getSyncedSeenPosts()).toEqual([]);
    });
});

describe('reaching the end', () => {
    it('marks every listed post after a quick flick', async () => {
        await openFeed(app);

        await flickToEnd();

        expect(await getSyncedSeenPosts()).toEqual(posts);
    });

    it('does not mark a post that arrived during reading', async () => {
        await openFeed(app);
        app.feed.publishPosts(1, 'New');
        await app.receiveFrame({ type: 'feed.changed' });

        await flickToEnd();

        expect(await getSyncedSeenPosts()).toEqual(posts);
    });

    it('does not mark a post whose photo failed', async () => {
        app.services.imageCache.prefetchImage.mockResolvedValueOnce(false);
        await app.launch();

        await flickToEnd();

        expect(await getSyncedSeenPosts()).toEqual(posts.slice(1));
    });

    it('does not count time spent below the previous list', async () => {
        await app.launch();
        await flickToEnd();
        await advanceTime(500);

        await pullToRefresh();
        await advanceTime(500);
        await scrollToRow(0);

        expect(await getSyncedSeenPosts()).toEqual([]);
    });
});

it('marks a post whose Post detail is opened', async () => {
    await app.launch();

    await pressButton('Photo by author');

    expect(await getSyncedSeenPosts()).toEqual([posts[0]]);
});

it('lists the other 7 of 10 posts as "Not seen yet" after a restart', async () => {
    await openFeed(app);
    for (const rowIndex of [0, 1, 2]) {
        await readRow(rowIndex);
    }

    await app.launch();
    await flickToEnd();
    await scrollToRow(4.5);

    expect(getMountedCaptions()).toEqual(posts.slice(3).map((post) => post.caption));
    expect(screen.getAllByText('Not seen yet')).toHaveLength(7);
});

describe('the seen queue', () => {
    it('is flushed when the app enters the background', async () => {
        await openFeed(app);
        await readRow(0);

        await app.setForeground(false);

        expect(app.feed.listSeenPosts()).toEqual([posts[0]]);
    });

    it('keeps an id until the server confirms it', async () => {
        const restoreRoute = app.server.failRoute('POST /feed/seen');
        await openFeed(app);
        await advanceTime(SEEN_SYNC_TIME_MS);

        restoreRoute();

        expect(await getSyncedSeenPosts()).toEqual([posts[0]]);
    });

    it('keeps an unconfirmed post out of a refreshed list', async () => {
        app.server.failRoute('POST /feed/seen');
        await openFeed(app);
        await readRow(0);

        await pullToRefresh();

        expect(getMountedCaptions()[0]).toBe('Post 2');
    });
});

describe('card renders', () => {
    beforeEach(async () => {
        await openFeed(app);
        await scrollToRow(0);
        await loadMountedPhotos();
        PostHeader.mockClear();
    });

    it('renders no card when a post is seen', async () => {
        expect(await getSyncedSeenPosts()).toEqual([posts[0]]);
        expect(PostHeader).toHaveBeenCalledTimes(0);
    });

    it('renders one card when a post is liked', async () => {
        app.server.routes[`PUT /posts/${posts[0].id}/like`] = () => '';

        await pressButton('Like, 0 likes');

        expect(PostHeader).toHaveBeenCalledTimes(1);
    });
});
