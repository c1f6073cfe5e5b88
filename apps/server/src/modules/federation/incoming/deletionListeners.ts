import type { UnverifiedActivityReason } from '@fedify/fedify';
import { type Activity, Delete } from '@fedify/vocab';
import { eq } from 'drizzle-orm';
import { comments } from '../../../db/schema/comments.ts';
import { remoteNotes } from '../../../db/schema/federation.ts';
import { deleteAccount } from '../../accounts/accountDeletion.ts';
import { deletePost } from '../../posts/postDeletion.ts';
import { isPermanentFailure } from '../downloads.ts';
import type { FederationContext } from '../localActors.ts';
import { findRemoteNote, findRemotePost } from '../noteLookup.ts';
import { findSender } from './senders.ts';

export function handleDelete(federation: FederationContext, deletion: Delete): void {
    const { db } = federation.data;
    const sender = findSender(federation, deletion);
    const uri = deletion.objectId?.href;
    if (!sender || !uri) {
        return;
    }
    const post = findRemotePost(db, sender.id, uri);
    const commentId = findRemoteNote(db, sender.id, uri)?.commentId;
    if (uri === sender.uri) {
        deleteAccount(federation.data, sender);
    } else if (post) {
        deletePost(federation.data, post);
    } else if (commentId) {
        db.delete(comments).where(eq(comments.id, commentId)).run();
    } else {
        // The row makes a Create that arrives later a duplicate.
        db.insert(remoteNotes).values({ uri, authorId: sender.id }).onConflictDoNothing().run();
    }
}

/** Handles an activity whose signing key could not be fetched. */
export function handleUnverifiedActivity(
    federation: FederationContext,
    activity: Activity,
    reason: UnverifiedActivityReason,
): Response | undefined {
    if (reason.type !== 'keyFetchError') {
        return undefined;
    }
    const status = 'status' in reason.result ? reason.result.status : undefined;
    if (status === 410 && activity instanceof Delete) {
        // A deleted actor has no key. The 410 from its own URL proves the deletion instead.
        const sender = findSender(federation, activity);
        if (sender && sender.uri === reason.keyId.href.split('#')[0]) {
            deleteAccount(federation.data, sender);
        }
        return new Response(null, { status: 202 });
    }
    // Senders retry a 429, so a post is not lost to a passing failure of the key's server.
    return isPermanentFailure(status)
        ? undefined
        : new Response('Key fetch failed', { status: 429 });
}
