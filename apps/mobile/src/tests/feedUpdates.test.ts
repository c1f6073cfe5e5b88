import { screen } from '@testing-library/react-native';
import {
    flickToEnd,
    getMountedCaptions,
    openFeed,
    pullToRefresh,
    readRow,
    scrollToRow,
} from '@/testing/feedScreen';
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
});

const signalFeedChange = () => app.receiveFrame({ type: 'feed.changed' });

async function resumeAfterMinutes(minuteCount) {
    await app.setForeground(false);
    jest.setSystemTime(Date.now() + minuteCount * 60_000);
    await app.setForeground(true);
}

describe('a new post', () => {
    beforeEach(() => {
        app.feed.publishPosts(1, 'New');
    });

    it('shows the new-posts button and leaves the list unchanged', async () => {
        await signalFeedChange();

        expect(screen.getByLabelText('1 new post')).toBeOnTheScreen();
        expect(getMountedCaptions()).toEqual(['Post 1', 'Post 2', 'Post 3']);
    });

    it.each([
        ['the new-posts button', () => pressButton('1 new post')],
        ['a pull', pullToRefresh],
        ['a press on the Feed tab at the top', () => pressButton('Feed')],
    ])('is listed after %s', async (_description, triggerRefresh) => {
        await signalFeedChange();

        await triggerRefresh();

        expect(getMountedCaptions()[0]).toBe('New 1');
    });

    it('is not listed after a press on the Feed tab below the top', async () => {
        await scrollToRow(1);

        await pressButton('Feed');

        expect(getMountedCaptions()[0]).toBe('Post 1');
    });

    it.each([
        { minuteCount: 15, lastReadRow: 3, expectedCaption: 'New 1' },
        { minuteCount: 14, lastReadRow: 3, expectedCaption: 'Post 1' },
        { minuteCount: 15, lastReadRow: 1, expectedCaption: 'Post 1' },
    ])(
        'leaves $expectedCaption on top after row $lastReadRow and $minuteCount background minutes',
        async ({ minuteCount, lastReadRow, expectedCaption }) => {
            await scrollToRow(1);
            await readRow(lastReadRow);

            await resumeAfterMinutes(minuteCount);

            expect(getMountedCaptions()[0]).toBe(expectedCaption);
        },
    );

    it('is found after the socket reconnects', async () => {
        app.server.isReachable = false;
        await runAndSettle(app.server.sockets.at(-1).onclose);

        app.server.isReachable = true;
        await advanceTime(2000);

        expect(screen.getByLabelText('1 new post')).toBeOnTheScreen();
    });
});

it('checks a change that is signalled during a page request after that request', async () => {
    const deliverResponses = app.server.deferResponses('GET /feed');
    await pullToRefresh();
    app.feed.publishPosts(2, 'New');
    await signalFeedChange();

    await runAndSettle(deliverResponses);

    expect(screen.getByLabelText('2 new posts')).toBeOnTheScreen();
});

it('keeps the list after a failed refresh', async () => {
    app.server.failRoute('GET /feed');

    await pullToRefresh();

    expect(getMountedCaptions()).toEqual(['Post 1', 'Post 2', 'Post 3']);
});

it('rolls a failed like back with a message', async () => {
    app.server.failRoute(`PUT /posts/${posts[0].id}/like`);

    await pressButton('Like, 0 likes');

    expect(screen.getAllByLabelText('Like, 0 likes')).toHaveLength(3);
    expect(app.services.dialogs.showMessage).toHaveBeenCalledTimes(1);
});

describe('a deleted post', () => {
    it('becomes a placeholder if it is not below the viewport', async () => {
        await flickToEnd();

        app.feed.deletePost(posts[0]);
        await signalFeedChange();

        expect(getMountedCaptions()).toEqual(['Post 2', 'Post 3']);
        expect(screen.getByText('This post is no longer available')).toBeOnTheScreen();
    });

    it('is dropped if it is below the viewport', async () => {
        app.feed.deletePost(posts[2]);
        await signalFeedChange();

        expect(getMountedCaptions()).toEqual(['Post 1', 'Post 2']);
        expect(screen.queryByText('This post is no longer available')).toBeNull();
    });

    it('leaves the list and the cache after a deletion while offline', async () => {
        await app.setOnline(false);
        app.feed.deletePost(posts[0]);

        await app.setOnline(true);

        expect(getMountedCaptions()).toEqual(['Post 2', 'Post 3']);
        expect((await readPersistedData()).match(/Post \d/g)).toEqual(['Post 2', 'Post 3']);
    });
});
