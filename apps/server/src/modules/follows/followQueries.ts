import type { FollowState } from '@shortroll/contracts/users';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { blocks, follows } from '../../db/schema/follows.ts';
import { isActorVisible } from '../../db/visibility.ts';
import type { FollowPair } from '../../events.ts';
import type { ActorRelation } from '../users/userPages.ts';

export function matchFollow({ followerId, followeeId }: FollowPair): SQL | undefined {
    return and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
}

export function getFollowState(db: Database, pair: FollowPair): FollowState | null {
    const follow = db.select({ state: follows.state }).from(follows).where(matchFollow(pair)).get();
    return follow?.state ?? null;
}

export function getFollowerRelation(
    actorId: number,
    state: FollowState = 'accepted',
): ActorRelation {
    const condition = and(
        eq(follows.followeeId, actorId),
        eq(follows.state, state),
        isActorVisible(actorId),
    );
    return { table: follows, actorColumn: follows.followerId, condition };
}

export function getFolloweeRelation(actorId: number): ActorRelation {
    const condition = and(
        eq(follows.followerId, actorId),
        eq(follows.state, 'accepted'),
        isActorVisible(actorId),
    );
    return { table: follows, actorColumn: follows.followeeId, condition };
}

export function getBlockedRelation(actorId: number): ActorRelation {
    const condition = and(eq(blocks.blockerId, actorId), ne(actors.status, 'deleting'));
    return { table: blocks, actorColumn: blocks.blockedId, condition };
}
