import { randomUUID } from 'node:crypto';
import { publishRequestSchema } from '@shortroll/contracts/publishing';
import type { AppContext } from '@shortroll/server/context';
import type { PostRow } from '@shortroll/server/db/schema/posts';
import { likePost } from '@shortroll/server/modules/likes/likes';
import { storeImage } from '@shortroll/server/modules/media/uploads';
import { publishPost } from '@shortroll/server/modules/posts/publishing';
import type { SeedMembers } from './members.ts';
import { getCyclicItem, getSeedPhoto } from './photos.ts';

const CAPTIONS = [
    'Worth the early alarm.',
    'Took the long way home.',
    '',
    'We said five minutes and stayed two hours.',
    'No signal out here. Highly recommended.',
    'Same spot as last year. Who is coming next time?',
    'Sunday ☀️',
    'Almost walked past this.',
    'Missed the last bus for this one, and I would do it again.',
    'A postcard for everyone stuck at a desk today.',
    'Last day of the trip.',
];

/** Publishes post number `postIndex` at the clock's time, with a few likes. */
export async function seedPost(
    context: AppContext,
    { mainMember, friends }: SeedMembers,
    postIndex: number,
): Promise<PostRow> {
    const author = getCyclicItem([mainMember, ...friends], postIndex + Math.floor(postIndex / 4));
    const { key: imageKey } = await storeImage(context, author.id, await getSeedPhoto(postIndex));
    const request = publishRequestSchema.parse({
        clientId: randomUUID(),
        imageKey,
        caption: getCyclicItem(CAPTIONS, postIndex),
    });
    const { post } = publishPost(context, author, request);

    const otherFriends = friends.filter((friend) => friend !== author);
    for (const friend of otherFriends.slice(0, (postIndex * 5) % 6)) {
        likePost(context, friend.id, post);
    }
    return post;
}
