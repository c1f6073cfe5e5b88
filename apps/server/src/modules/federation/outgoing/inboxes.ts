import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import { contactedServers, remoteActors } from '../../../db/schema/federation.ts';
import { follows } from '../../../db/schema/follows.ts';
import { listRemoteActors, type RemoteActor } from '../remoteActors.ts';

export function getSharedInboxUrls(recipients: RemoteActor[]): string[] {
    return recipients.map(({ sharedInboxUrl, inboxUrl }) => sharedInboxUrl ?? inboxUrl);
}

export function listFollowerInboxUrls(db: Database, memberId: number): string[] {
    const followerIds = db
        .select({ id: follows.followerId })
        .from(follows)
        .where(and(eq(follows.followeeId, memberId), eq(follows.state, 'accepted')));
    return getSharedInboxUrls(listRemoteActors(db, inArray(remoteActors.actorId, followerIds)));
}

export function recordContact(db: Database, memberId: number, inboxUrl: string): void {
    db.insert(contactedServers)
        .values({ memberId, origin: new URL(inboxUrl).origin, inboxUrl })
        .onConflictDoUpdate({
            target: [contactedServers.memberId, contactedServers.origin],
            set: { inboxUrl },
        })
        .run();
}

/** One inbox on each server to which the member has sent an activity. */
export function listContactedInboxUrls(db: Database, memberId: number): string[] {
    const rows = db
        .select()
        .from(contactedServers)
        .where(eq(contactedServers.memberId, memberId))
        .all();
    return rows.map((row) => row.inboxUrl);
}
