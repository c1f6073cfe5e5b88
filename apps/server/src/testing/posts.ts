import { randomBytes, randomUUID } from 'node:crypto';
import { runInTransaction } from '../db/database.ts';
import { media } from '../db/schema/media.ts';
import { getOwnPostRow } from '../modules/posts/postAccess.ts';
import { setPostHidden } from '../modules/posts/postUpdates.ts';
import { insertPost } from '../modules/posts/publishing.ts';
import { uploadTestImage } from './media.ts';

export async function sendPublishRequest(author, fields = {}) {
    const imageKey = fields.imageKey ?? (await uploadTestImage(author));
    return author.post('/posts', { clientId: randomUUID(), imageKey, ...fields });
}

export async function publishTestPost(author, fields = {}) {
    return (await sendPublishRequest(author, fields)).json();
}

/** Returns the posts in feed order, in which their captions are "Post 1", "Post 2" and so on. */
export async function publishTestPosts(author, postCount) {
    const posts = [];
    for (let position = postCount; position > 0; position--) {
        posts.unshift(await publishTestPost(author, { caption: `Post ${position}` }));
    }
    return posts;
}

/** Publishes through the service layer without an image file. Returns the post's public id. */
export function insertTestPost({ app: { context }, actor }, createdAt = context.clock.now()) {
    const imageKey = randomBytes(16).toString('hex');
    const imageProperties = { width: 4, height: 3, thumbhash: 'AAAA' };
    const upload = { key: imageKey, kind: 'image', contentType: 'image/jpeg', imageProperties };
    context.db
        .insert(media)
        .values({ ...upload, ownerId: actor.id, createdAt })
        .run();
    const newPost = { authorId: actor.id, visibility: 'followers', imageKey, createdAt };
    return insertPost(context, newPost).publicId;
}

/** Inserts `postCount` posts with equal timestamps. Returns their ids in feed order. */
export function insertTestPosts(author, postCount) {
    return runInTransaction(author.app.context.db, () =>
        Array.from({ length: postCount }, () => insertTestPost(author)).reverse(),
    );
}

export function setTestPostHidden({ app: { context }, actor }, postId, isHidden) {
    setPostHidden(context, getOwnPostRow(context.db, actor.id, postId).id, isHidden);
}
