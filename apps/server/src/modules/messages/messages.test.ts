import { beforeEach, describe, expect, it } from 'vitest';
import { uploadTestAudio } from '../../testing/audio.ts';
import { uploadTestImage } from '../../testing/media.ts';
import { createSendFrame, openTestConversation, sendTestMessage } from '../../testing/messages.ts';
import { connectSocket } from '../../testing/sockets.ts';
import { countRows, createTestApp } from '../../testing/testApp.ts';
import { createDevice, createTestUser, getIds } from '../../testing/users.ts';

let app, sender, recipient, conversationId;
beforeEach(async () => {
    app = await createTestApp();
    sender = createTestUser(app);
    recipient = createTestUser(app);
    conversationId = await openTestConversation(sender, recipient);
});

const connectDevices = () =>
    Promise.all([recipient, createDevice(recipient), createDevice(sender)].map(connectSocket));
const getUnreadCount = async (user) =>
    (await user.get('/conversations/unread-count')).json().unreadCount;

async function getFailure(user, fields = {}) {
    const socket = await connectSocket(user);
    socket.sendFrame(createSendFrame(conversationId, fields));
    return socket.waitForFrame('message.failed');
}

describe('message.send', () => {
    it('delivers to every device of both members', async () => {
        const sockets = await connectDevices();

        const message = await sendTestMessage(sender, recipient);

        for (const socket of sockets) {
            expect(await socket.listFrames()).toEqual([{ type: 'message.new', message }]);
        }
    });

    it('stores and delivers a repeated clientId once', async () => {
        const socket = await connectSocket(recipient);
        const message = await sendTestMessage(sender, recipient);

        const repeatedMessage = await sendTestMessage(sender, recipient, {
            clientId: message.clientId,
        });

        expect(repeatedMessage).toEqual(message);
        expect(await socket.listFrames()).toHaveLength(1);
    });

    it('accepts 2,000 emoji', async () => {
        const body = '🌄'.repeat(2000);

        expect((await sendTestMessage(sender, recipient, { body })).body).toBe(body);
    });

    it.each([
        ['body', { body: 'x'.repeat(2001) }],
        ['body', { body: ' ' }],
        ['kind', { kind: 'video' }],
        ['mediaKey', { kind: 'photo' }],
    ])('names an invalid %s and stores nothing', async (field, fields) => {
        expect((await getFailure(sender, fields)).message).toContain(field);
        expect(countRows(app, 'messages')).toBe(0);
    });

    it('refuses a blocked sender', async () => {
        await recipient.put(`/users/${sender.id}/block`);

        expect((await getFailure(sender)).code).toBe('CANNOT_MESSAGE');
    });
});

describe('a third member, even a moderator', () => {
    let moderator;
    beforeEach(() => {
        moderator = createTestUser(app, { role: 'moderator' });
    });

    it('cannot send to the conversation', async () => {
        expect((await getFailure(moderator)).code).toBe('NOT_FOUND');
    });

    it.each(['', '/messages'])('cannot read /conversations/:id%s', async (suffix) => {
        expect((await moderator.get(`/conversations/${conversationId}${suffix}`)).statusCode).toBe(
            404,
        );
    });

    it.each([
        ['photo', uploadTestImage],
        ['voice', uploadTestAudio],
    ])('cannot download the %s that the recipient can', async (kind, uploadMedia) => {
        const { mediaKey } = await sendTestMessage(sender, recipient, {
            kind,
            mediaKey: await uploadMedia(sender),
        });

        expect((await recipient.get(`/media/${mediaKey}`)).statusCode).toBe(200);
        expect((await moderator.get(`/media/${mediaKey}`)).statusCode).toBe(404);
    });
});

describe('read state', () => {
    it('counts a conversation as unread for the recipient only', async () => {
        await sendTestMessage(sender, recipient);

        expect([await getUnreadCount(recipient), await getUnreadCount(sender)]).toEqual([1, 0]);
    });

    it('reaches every device of both members', async () => {
        const message = await sendTestMessage(sender, recipient);
        const sockets = await connectDevices();
        const frame = { type: 'read', conversationId, throughMessageId: message.id };

        sockets[0].sendFrame(frame);

        for (const socket of sockets) {
            expect(await socket.waitForFrame('read')).toEqual(frame);
        }
    });

    it.each([
        [0, 1],
        [1, 0],
    ])(
        'after reading through index %i of two messages, counts %i unread',
        async (index, expectedCount) => {
            const messages = [
                await sendTestMessage(sender, recipient),
                await sendTestMessage(sender, recipient),
            ];
            const socket = await connectSocket(recipient);

            socket.sendFrame({
                type: 'read',
                conversationId,
                throughMessageId: messages[index].id,
            });
            await socket.waitForFrame('read');

            expect(await getUnreadCount(recipient)).toBe(expectedCount);
        },
    );
});

describe('lists', () => {
    it('opens the same conversation from either side', async () => {
        expect(await openTestConversation(recipient, sender)).toBe(conversationId);
    });

    it('omits a conversation without messages', async () => {
        expect((await recipient.get('/conversations')).json().conversations).toEqual([]);
    });

    it('sorts conversations by their latest message', async () => {
        const olderMessage = await sendTestMessage(createTestUser(app), recipient);
        const newerMessage = await sendTestMessage(sender, recipient);

        const { conversations } = (await recipient.get('/conversations')).json();

        expect(conversations.map(({ lastMessage }) => lastMessage)).toEqual([
            newerMessage,
            olderMessage,
        ]);
    });

    it('pages through the history, newest first', async () => {
        const messages = await Array.fromAsync({ length: 35 }, () =>
            sendTestMessage(sender, recipient),
        );
        const url = `/conversations/${conversationId}/messages`;

        const firstPage = (await recipient.get(url)).json();
        const lastPage = (
            await recipient.get(`${url}?pageToken=${firstPage.nextPageToken}`)
        ).json();

        expect(getIds([...firstPage.messages, ...lastPage.messages])).toEqual(
            getIds(messages).reverse(),
        );
    });
});
