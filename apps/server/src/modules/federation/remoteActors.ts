import type { Actor as ActorDocument } from '@fedify/vocab';
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH } from '@shortroll/contracts/users';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { DAY_MS } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { remoteActors } from '../../db/schema/federation.ts';
import type { JobType } from '../../jobs/JobQueue.ts';
import { createActor } from '../users/actors.ts';
import { updateProfile } from '../users/profileUpdates.ts';
import { convertHtmlToText, truncateText } from './html.ts';
import { getHttpUrl } from './noteParsing.ts';
import { storeRemoteImage } from './remoteImages.ts';

const USERNAME_PATTERN = /^[^@\s]{1,100}$/;

export type RemoteActor = Actor & typeof remoteActors.$inferSelect;

export const downloadAvatarJob: JobType<{ actorId: number }> = {
    name: 'federation.downloadAvatar',
    payloadSchema: z.object({ actorId: z.int() }),
    concurrency: 4,
    maxAgeMs: DAY_MS,
};

export function listRemoteActors(db: Database, condition: SQL | undefined): RemoteActor[] {
    const rows = db
        .select({ actor: actors, remoteActor: remoteActors })
        .from(remoteActors)
        .innerJoin(actors, eq(actors.id, remoteActors.actorId))
        .where(condition)
        .all();
    return rows.map(({ actor, remoteActor }) => ({ ...actor, ...remoteActor }));
}

/** Returns undefined for a local member. */
export function findRemoteActor(db: Database, actorId: number): RemoteActor | undefined {
    return listRemoteActors(db, eq(remoteActors.actorId, actorId))[0];
}

export function findRemoteActorByUri(db: Database, uri: URL | null): RemoteActor | undefined {
    return uri ? listRemoteActors(db, eq(remoteActors.uri, uri.href))[0] : undefined;
}

/** Creates or updates the actor. Returns undefined if `document` lacks a required property. */
export async function saveRemoteActor(
    context: AppContext,
    document: ActorDocument,
): Promise<RemoteActor | undefined> {
    const { db, clock, jobQueue } = context;
    const { id: uri, inboxId } = document;
    const username = document.preferredUsername?.toString().toLowerCase() ?? '';
    if (
        !uri ||
        !inboxId ||
        !USERNAME_PATTERN.test(username) ||
        uri.origin === context.config.PUBLIC_URL
    ) {
        return undefined;
    }
    const profile = {
        // The host comes from the actor's id, so a server cannot claim another server's handle.
        handle: `${username}@${uri.host}`,
        displayName: truncateText(document.name?.toString() || username, MAX_DISPLAY_NAME_LENGTH),
        bio: convertHtmlToText(document.summary, MAX_BIO_LENGTH),
        isPrivate: document.manuallyApprovesFollowers ?? false,
    };
    const addresses = {
        uri: uri.href,
        inboxUrl: inboxId.href,
        sharedInboxUrl: document.endpoints?.sharedInbox?.href ?? null,
        followersUrl: document.followersId?.href ?? null,
        avatarUrl: getHttpUrl((await document.getIcon({ suppressError: true }))?.url),
        fetchedAt: clock.now(),
    };

    return runInTransaction(db, () => {
        const previousActor = findRemoteActorByUri(db, uri);
        const actorId = (previousActor ?? createActor(context, { isRemote: true })).id;
        // The remote server has reassigned the username if another actor still has this handle.
        db.update(actors)
            .set({ handle: sql`public_id || '@' || ${uri.host}` })
            .where(and(eq(actors.handle, profile.handle), ne(actors.id, actorId)))
            .run();
        db.update(actors).set(profile).where(eq(actors.id, actorId)).run();
        db.insert(remoteActors)
            .values({ actorId, ...addresses })
            .onConflictDoUpdate({ target: remoteActors.actorId, set: addresses })
            .run();
        if (addresses.avatarUrl !== (previousActor?.avatarUrl ?? null)) {
            jobQueue.enqueueJob(
                downloadAvatarJob,
                { actorId },
                { orderingKey: `avatar ${actorId}` },
            );
        }
        return findRemoteActor(db, actorId);
    });
}

export async function downloadAvatar(context: AppContext, actorId: number): Promise<void> {
    const actor = findRemoteActor(context.db, actorId);
    if (actor) {
        const avatarKey =
            actor.avatarUrl && (await storeRemoteImage(context, actorId, actor.avatarUrl));
        updateProfile(context, actor, { avatarKey });
    }
}
