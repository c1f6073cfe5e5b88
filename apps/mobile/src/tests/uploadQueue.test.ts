import { fireEvent, screen } from '@testing-library/react-native';
import { createMediaKey, createPost } from '@/testing/factories';
import { advanceTime, pressButton, TestApp } from '@/testing/TestApp';

const FIRST_RETRY_DELAY_MS = 1000;

let app, publishedCaptions;
beforeEach(async () => {
    app = new TestApp();
    publishedCaptions = [];
    app.server.routes['POST /media'] = () => ({ key: createMediaKey() });
    app.server.routes['POST /posts'] = ({ body }) => {
        publishedCaptions.push(body.caption);
        return createPost(body);
    };
    await app.launch();
});

async function publishPhoto(caption) {
    await pressButton('Capture');
    await pressButton('Take photo');
    await pressButton('Next');
    await fireEvent.changeText(screen.getByLabelText('Caption'), caption);
    await pressButton('Publish');
    await pressButton('Feed');
}

it('publishes posts queued offline in order after a restart and a reconnect', async () => {
    await app.setOnline(false);
    await publishPhoto('First');
    await publishPhoto('Second');

    await app.launch();
    await app.setOnline(true);

    expect(publishedCaptions).toEqual(['First', 'Second']);
});

it('deletes the stored files of a published post', async () => {
    await publishPhoto('First');

    expect(publishedCaptions).toEqual(['First']);
    expect(app.services.files.storedFileIds.size).toBe(0);
});

it.each([
    { status: 503, code: 'INTERNAL_ERROR', expectedUploadCount: 1 },
    { status: 404, code: 'NOT_FOUND', expectedUploadCount: 2 },
])(
    'needs $expectedUploadCount upload(s) after a $status on publishing',
    async ({ status, code, expectedUploadCount }) => {
        const restoreRoute = app.server.failRoute('POST /posts', status, code);
        await publishPhoto('First');

        restoreRoute();
        await advanceTime(FIRST_RETRY_DELAY_MS);

        expect(publishedCaptions).toEqual(['First']);
        expect(app.server.listRequests('POST /media')).toHaveLength(expectedUploadCount);
    },
);

it('keeps a queued post through an expired session', async () => {
    await app.setOnline(false);
    await publishPhoto('First');
    const restoreRoute = app.server.failRoute('POST /media', 401, 'UNAUTHENTICATED');
    await app.setOnline(true);
    restoreRoute();

    await app.signIn();

    expect(publishedCaptions).toEqual(['First']);
});

it('drops a post that was published and deleted in the meantime', async () => {
    app.server.failRoute('POST /posts', 409, 'POST_DELETED');

    await publishPhoto('First');

    expect(app.server.listRequests('POST /posts')).toHaveLength(1);
    expect(screen.queryByLabelText('Discard')).toBeNull();
});

describe('a refused post', () => {
    beforeEach(async () => {
        const restoreRoute = app.server.failRoute('POST /media', 413, 'PAYLOAD_TOO_LARGE');
        await publishPhoto('Refused');
        restoreRoute();
    });

    it('stays in the queue with its reason', () => {
        expect(screen.getByText('That photo is too large to share.')).toBeOnTheScreen();
    });

    it('does not block a later post', async () => {
        await publishPhoto('Later');

        expect(publishedCaptions).toEqual(['Later']);
    });

    it('is published on Retry', async () => {
        await pressButton('Retry');

        expect(publishedCaptions).toEqual(['Refused']);
    });

    it('is deleted with its files on Discard', async () => {
        await pressButton('Discard');
        await app.selectDialogOption('Discard');

        expect(app.services.files.storedFileIds.size).toBe(0);
    });
});
