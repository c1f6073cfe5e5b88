import { randomUUID } from 'node:crypto';
import type { AppContext } from '@shortroll/server/context';
import { storeImage } from '@shortroll/server/modules/media/uploads';
import { openConversation } from '@shortroll/server/modules/messages/conversations';
import { sendMessage } from '@shortroll/server/modules/messages/messageSending';
import type { SeedMember, SeedMembers } from './members.ts';
import { getCyclicItem, getSeedPhoto } from './photos.ts';
import { uploadSeedClip } from './posts.ts';

type MessageContent =
    { kind: 'text'; body: string } | { kind: 'photo' | 'voice'; mediaKey: string };

export async function seedMessages(
    context: AppContext,
    { mainMember, friends }: SeedMembers,
): Promise<void> {
    function sendContent(sender: SeedMember, recipient: SeedMember, content: MessageContent): void {
        const conversationId = openConversation(context.db, sender, recipient.id).publicId;
        sendMessage(context, sender, {
            type: 'message.send',
            clientId: randomUUID(),
            conversationId,
            ...content,
        });
    }

    const firstFriend = getCyclicItem(friends, 0);
    const secondFriend = getCyclicItem(friends, 1);
    const photo = await storeImage(context, firstFriend.id, await getSeedPhoto(57));
    const clipKey = await uploadSeedClip(context, secondFriend);

    sendContent(secondFriend, mainMember, { kind: 'voice', mediaKey: clipKey });
    sendContent(mainMember, firstFriend, { kind: 'text', body: 'Are we still on for Saturday?' });
    sendContent(firstFriend, mainMember, { kind: 'photo', mediaKey: photo.key });
    sendContent(firstFriend, mainMember, {
        kind: 'text',
        body: "Yes! This is where we're headed.",
    });
}
