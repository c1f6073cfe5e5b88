import { screen } from '@testing-library/react-native';
import {
    flickToEnd,
    openFeed,
    pullToRefresh,
    queryCaughtUpCard,
    readRow,
    scrollToRow,
} from '@/testing/feedScreen';
import { advanceTime, pressButton, runAndSettle, TestApp } from '@/testing/TestApp';

let app;
beforeEach(() => {
    app = new TestApp();
});

describe('the caught-up card', () => {
    it('is dated by the top post', async () => {
        app.feed.publishPosts(1);

        await openFeed(app);

        expect(screen.getByText("You've seen everything through 2:05 PM")).toBeOnTheScreen();
    });

    it('plays one haptic, however often it is reached', async () => {
        app.feed.publishPosts(2);
        await openFeed(app);

        await flickToEnd();
        await scrollToRow(0);
        await flickToEnd();

        expect(app.services.haptics.playLightImpact).toHaveBeenCalledTimes(1);
    });

    it('drops the thumbnail of a deleted post', async () => {
        const posts = app.feed.publishPosts(3);
        app.feed.markPostsSeen(posts.map((post) => post.id));
        await openFeed(app);

        app.feed.deletePost(posts[0]);
        await app.receiveFrame({ type: 'feed.changed' });

        expect(screen.getAllByLabelText(/^Seen earlier/)).toHaveLength(2);
    });

    it('is withdrawn while a signalled change is being checked', async () => {
        await openFeed(app);
        const deliverResponses = app.server.deferResponses('POST /feed/status');

        await app.receiveFrame({ type: 'feed.changed' });
        const cardDuringCheck = queryCaughtUpCard();
        await runAndSettle(deliverResponses);

        expect(cardDuringCheck).toBeNull();
        expect(queryCaughtUpCard()).toBeOnTheScreen();
    });

    it('returns when a refresh follows a failed status check', async () => {
        await openFeed(app);
        app.server.failRoute('POST /feed/status');
        await app.receiveFrame({ type: 'feed.changed' });

        await pullToRefresh();

        expect(queryCaughtUpCard()).toBeOnTheScreen();
    });

    it('is withdrawn when the server stops answering heartbeats', async () => {
        await openFeed(app);

        app.server.isReachable = false;
        await advanceTime(36_000);

        expect(screen.getByText("Couldn't load more")).toBeOnTheScreen();
    });
});

describe('the other final items', () => {
    it('shows the pending requests of a member without follows', async () => {
        app.feed.followCounts = { followingCount: 0, pendingFollowCount: 2 };

        await openFeed(app);

        expect(screen.getByText('2 follow requests waiting for an answer.')).toBeOnTheScreen();
    });

    it('shows Retry, not the caught-up card, after a failed page', async () => {
        app.feed.publishPosts(21);
        await openFeed(app);
        app.server.failRoute('GET /feed');

        await flickToEnd();

        expect(screen.getByText("Couldn't load more")).toBeOnTheScreen();
        expect(queryCaughtUpCard()).toBeNull();
    });

    it('loads the failed page on Retry', async () => {
        app.feed.publishPosts(21);
        await openFeed(app);
        const restoreRoute = app.server.failRoute('GET /feed');
        await flickToEnd();

        restoreRoute();
        await pressButton('Retry');
        await flickToEnd();

        expect(screen.getByText('Post 21')).toBeOnTheScreen();
    });

    it('finds an unsignalled post after the last page', async () => {
        app.feed.publishPosts(21);
        await openFeed(app);
        app.feed.publishPosts(1, 'New');

        await flickToEnd();

        expect(screen.getByLabelText('Show')).toBeOnTheScreen();
        expect(queryCaughtUpCard()).toBeNull();
    });

    it('counts the photos that are still loading', async () => {
        app.services.imageCache.prefetchImage.mockReturnValue(new Promise(() => {}));
        app.feed.publishPosts(2);

        await app.launch();
        await flickToEnd();

        expect(screen.getByText('Loading 2 photos')).toBeOnTheScreen();
    });

    it('replaces "1 photo didn\'t load" with the caught-up card after Retry', async () => {
        app.services.imageCache.prefetchImage.mockResolvedValueOnce(false);
        app.feed.publishPosts(1);
        await app.launch();
        await flickToEnd();
        expect(screen.getByText("1 photo didn't load")).toBeOnTheScreen();

        await pressButton('Retry');

        expect(queryCaughtUpCard()).toBeOnTheScreen();
    });
});

describe('the header count', () => {
    beforeEach(async () => {
        app.feed.publishPosts(137);
        await openFeed(app);
    });

    it('reads "137 left" with one page loaded', () => {
        expect(screen.getByText('137 left')).toBeOnTheScreen();
        expect(app.server.listRequests('GET /feed')).toHaveLength(1);
    });

    it('counts down before the server confirms', async () => {
        await readRow(0);

        expect(screen.getByText('136 left')).toBeOnTheScreen();
    });

    it('ends the feed after a confirmed "Mark all as seen"', async () => {
        await pressButton('137 left');
        await app.selectDialogOption('Mark all as seen');
        await app.selectDialogOption('Mark as seen');

        expect(queryCaughtUpCard()).toBeOnTheScreen();
    });
});
