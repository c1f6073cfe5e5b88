import type { FollowState } from '@shortroll/contracts/users';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { follows } from '../../db/schema/follows.ts';
import type { FollowPair } from '../../events.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getVisibleActor } from '../users/actors.ts';
import { getFollowState, matchFollow } from './followQueries.ts';

/** Idempotent. A private or remote followee must accept before the follow takes effect. */
export function followActor(
    context: AppContext,
    followerId: number,
    followeePublicId: string,
): FollowState {
    const { db, clock, events } = context;
    const followee = getVisibleActor(db, followerId, followeePublicId);
    if (followerId === followee.id) {
        throw new ApiError(400, 'INVALID_INPUT', "id must differ from the caller's own id");
    }
    const pair = { followerId, followeeId: followee.id };
    return runInTransaction(db, () => {
        const existingState = getFollowState(db, pair);
        if (existingState !== null) {
            return existingState;
        }
        const state = followee.isPrivate || followee.isRemote ? 'pending' : 'accepted';
        db.insert(follows)
            .values({ ...pair, state, createdAt: clock.now() })
            .run();
        events.emit('follow.created', { ...pair, state });
        return state;
    });
}

/** Idempotent. Throws a 404 if the request was cancelled or never made. */
export function acceptFollowRequest({ db, events }: AppContext, pair: FollowPair): void {
    runInTransaction(db, () => {
        const state = getFollowState(db, pair);
        if (state === null) {
            throw new ApiError(404, 'NOT_FOUND', 'no follow request exists for userId');
        }
        if (state === 'pending') {
            db.update(follows).set({ state: 'accepted' }).where(matchFollow(pair)).run();
            events.emit('follow.accepted', pair);
        }
    });
}

/** Idempotent. Has no effect on an accepted follow. */
export function declineFollowRequest(context: AppContext, pair: FollowPair): void {
    if (getFollowState(context.db, pair) === 'pending') {
        removeFollow(context, pair);
    }
}

/** Idempotent. Removes a pending or an accepted follow. */
export function removeFollow({ db, events }: AppContext, pair: FollowPair): void {
    runInTransaction(db, () => {
        if (db.delete(follows).where(matchFollow(pair)).run().changes > 0) {
            events.emit('follow.removed', pair);
        }
    });
}
