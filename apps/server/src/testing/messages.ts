import { randomUUID } from 'node:crypto';
import { connectSocket } from './sockets.ts';

export async function openTestConversation(user, peer) {
    return (await user.post('/conversations', { userId: peer.id })).json().id;
}

export function createSendFrame(conversationId, fields = {}) {
    return {
        type: 'message.send',
        clientId: randomUUID(),
        conversationId,
        kind: 'text',
        body: 'Hello',
        ...fields,
    };
}

export async function sendTestMessage(sender, recipient, fields = {}) {
    const socket = await connectSocket(sender);
    socket.sendFrame(createSendFrame(await openTestConversation(sender, recipient), fields));
    return (await socket.waitForFrame('message.ack')).message;
}
