import { hash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { formatTimestamp } from '@shortroll/server/clock';
import type { AppContext } from '@shortroll/server/context';
import type { PostRow } from '@shortroll/server/db/schema/posts';
import { createComment } from '@shortroll/server/modules/comments/comments';
import { likePost } from '@shortroll/server/modules/likes/likes';
import { storeUpload } from '@shortroll/server/modules/media/uploads';
import { publishPost } from '@shortroll/server/modules/posts/publishing';
import type { SeedMember, SeedMembers } from './members.ts';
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

const COMMENTS = [
    'That light!',
    'Save me a seat next time.',
    'Where is this?',
    'Print this one.',
    'I can hear this picture.',
];

const CAMERA_DETAILS = {
    cameraMake: 'Google',
    cameraModel: 'Pixel 9',
    exposure: '1/640 s · ƒ/1.7 · ISO 50',
};
const LOCATION = { lat: 46.48, lng: 11.77, placeName: 'Canazei, Italy' };

async function uploadPhoto(
    context: AppContext,
    author: SeedMember,
    postIndex: number,
): Promise<string> {
    const originalFile = await getSeedPhoto(postIndex);
    const receipt = JSON.stringify({
        imageHash: hash('sha256', originalFile),
        capturedAt: formatTimestamp(context.clock.now()),
        sessionId: author.sessionId,
    });
    const originProof = postIndex % 3 === 2 ? { originalFile, receipt } : {};
    return (await storeUpload(context, author.id, originalFile, originProof)).key;
}

export async function uploadSeedClip(context: AppContext, owner: SeedMember): Promise<string> {
    const clip = await readFile(new URL('../../assets/waves.m4a', import.meta.url));
    return (await storeUpload(context, owner.id, clip)).key;
}

/** Publishes post number `postIndex` at the clock's time, with a few likes and comments. */
export async function seedPost(
    context: AppContext,
    { mainMember, friends }: SeedMembers,
    postIndex: number,
): Promise<PostRow> {
    const author = getCyclicItem([mainMember, ...friends], postIndex + Math.floor(postIndex / 4));
    const takenAt = formatTimestamp(context.clock.now());
    const { post } = publishPost(context, author, {
        clientId: randomUUID(),
        imageKey: await uploadPhoto(context, author, postIndex),
        caption: getCyclicItem(CAPTIONS, postIndex),
        ambientAudioKey: postIndex % 5 === 1 ? await uploadSeedClip(context, author) : null,
        details: { ...CAMERA_DETAILS, ...LOCATION, takenAt, includeLocation: postIndex % 2 === 1 },
    });

    const otherFriends = friends.filter((friend) => friend !== author);
    for (const friend of otherFriends.slice(0, (postIndex * 5) % 6)) {
        likePost(context, friend.id, post);
    }
    for (const [index, friend] of otherFriends.slice(0, postIndex % 3).entries()) {
        const text = getCyclicItem(COMMENTS, postIndex + index);
        createComment(context, post, { authorId: friend.id, text });
    }
    return post;
}
