import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createAuthor, createId } from '@/testing/factories';
import {
    advanceTime,
    pressButton,
    readPersistedData,
    runAndSettle,
    TestApp,
} from '@/testing/TestApp';

/** The acknowledgement timeout plus the longest of the first retry delays. */
const ATTEMPT_TIME_MS = 12_000;
const QUERY_PERSIST_INTERVAL_MS = 1000;

let app, conversation, storedMessages;
beforeEach(async () => {
    app = new TestApp();
    conversation = {
        id: createId(),
        peer: createAuthor('peer'),
        lastMessage: null,
        hasUnread: false,
    };
    storedMessages = [];
    Object.assign(app.server.routes, {
        'GET /conversations': () => ({ conversations: [conversation], nextPageToken: null }),
        [`GET /conversations/${conversation.id}`]: () => conversation,
        [`GET /conversations/${conversation.id}/messages`]: () => ({
            messages: storedMessages,
            nextPageToken: null,
        }),
    });
    await openThread();
});

async function openThread() {
    await app.launch();
    await runAndSettle(() => router.push(`/conversations/${conversation.id}`));
    await advanceTime(QUERY_PERSIST_INTERVAL_MS);
}

async function sendText(text) {
    await fireEvent.changeText(screen.getByLabelText('Message'), text);
    await pressButton('Send');
}

const listSendFrames = () =>
    app.server.receivedFrames.filter(({ type }) => type === 'message.send');

function storeMessage({ clientId = createId(), body, senderId = app.session.user.id }) {
    const sentAt = new Date().toISOString();
    const content = { kind: 'text', body, mediaKey: null, image: null };
    const message = {
        ...content,
        id: createId(),
        clientId,
        conversationId: conversation.id,
        senderId,
        sentAt,
        readAt: null,
    };
    storedMessages = [message, ...storedMessages];
    return message;
}

function acknowledgeMessage(message = storeMessage(listSendFrames().at(-1))) {
    return app.receiveFrame({ type: 'message.ack', clientId: message.clientId, message });
}

it('keeps an offline message in the sending state', async () => {
    await app.setOnline(false);
    await sendText('First');

    await advanceTime(4 * ATTEMPT_TIME_MS);

    expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

it('sends messages queued before and after an offline restart in order', async () => {
    await app.setOnline(false);
    await sendText('First');
    await openThread();
    await sendText('Second');

    await app.setOnline(true);
    await acknowledgeMessage();
    await acknowledgeMessage();

    expect(listSendFrames().map(({ body }) => body)).toEqual(['First', 'Second']);
    expect(screen.getAllByText(/Sent$/)).toHaveLength(2);
});

it('does not persist the session token with a failed query', async () => {
    await app.setOnline(false);

    await openThread();

    expect(await readPersistedData()).toContain(conversation.id);
    expect(await readPersistedData()).not.toContain(app.session.token);
});

it('repeats the clientId and shows one bubble after a lost acknowledgement', async () => {
    await sendText('First');
    const message = storeMessage(listSendFrames()[0]);

    await advanceTime(ATTEMPT_TIME_MS);
    await acknowledgeMessage(message);

    expect(listSendFrames().map(({ clientId }) => clientId)).toEqual([
        message.clientId,
        message.clientId,
    ]);
    expect(screen.getAllByText('First')).toHaveLength(1);
});

describe('a message that is never acknowledged', () => {
    beforeEach(async () => {
        await sendText('First');
        await advanceTime(4 * ATTEMPT_TIME_MS);
    });

    it('fails after three attempts', () => {
        expect(listSendFrames()).toHaveLength(3);
        expect(screen.getByText('Not sent.')).toBeOnTheScreen();
    });

    it('is sent after a tap on the retry icon', async () => {
        await pressButton('Retry sending');
        await acknowledgeMessage();

        expect(screen.getByText(/Sent$/)).toBeOnTheScreen();
    });
});

it('asks before a sign-out discards an unsent message', async () => {
    await sendText('First');
    await runAndSettle(() => router.push('/settings'));

    await pressButton('Sign out');

    expect(app.services.dialogs.showOptions).toHaveBeenCalledTimes(1);
    expect(app.server.listRequests('POST /auth/logout')).toEqual([]);
});

it('loads a message that arrived while the socket was closed', async () => {
    await runAndSettle(app.server.sockets.at(-1).onclose);
    storeMessage({ body: 'Missed', senderId: conversation.peer.id });

    await advanceTime(1500);

    expect(screen.getByText('Missed')).toBeOnTheScreen();
});

it.each([
    { isForeground: true, expectedReadCount: 1, expectedNotificationCount: 0 },
    { isForeground: false, expectedReadCount: 0, expectedNotificationCount: 1 },
])(
    'either reads or notifies of an incoming message when isForeground is $isForeground',
    async ({ isForeground, expectedReadCount, expectedNotificationCount }) => {
        await app.setForeground(isForeground);

        await app.receiveFrame({
            type: 'message.new',
            message: storeMessage({ body: 'Hello', senderId: conversation.peer.id }),
        });

        expect(app.server.receivedFrames.filter(({ type }) => type === 'read')).toHaveLength(
            expectedReadCount,
        );
        expect(app.services.localNotifications.showNotification).toHaveBeenCalledTimes(
            expectedNotificationCount,
        );
    },
);
