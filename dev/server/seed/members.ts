import type { AppContext } from '@shortroll/server/context';
import type { Actor } from '@shortroll/server/db/schema/actors';
import { signUpWithPassword } from '@shortroll/server/modules/auth/passwordAuth';
import { acceptFollowRequest, followActor } from '@shortroll/server/modules/follows/follows';
import { storeImage } from '@shortroll/server/modules/media/uploads';
import { getActor } from '@shortroll/server/modules/users/actors';
import { updateProfile } from '@shortroll/server/modules/users/profileUpdates';
import { getSeedEmail, SEED_ACCOUNTS, SEED_PASSWORD, type SeedAccount } from './accounts.ts';
import { getCyclicItem, getSeedPhoto } from './photos.ts';

export type SeedMember = Actor & { sessionId: string };
export type SeedMembers = { mainMember: SeedMember; friends: SeedMember[] };

async function createMember(
    context: AppContext,
    account: SeedAccount,
    index: number,
): Promise<SeedMember> {
    const { handle, displayName, bio, isPrivate } = account;
    const credentials = { email: getSeedEmail(handle), password: SEED_PASSWORD };
    const { user, sessionId } = await signUpWithPassword(context, credentials);
    const actor = getActor(context.db, user.id);
    const { key: avatarKey } = await storeImage(context, actor.id, await getSeedPhoto(102 + index));
    return {
        ...updateProfile(context, actor, { handle, displayName, bio, isPrivate, avatarKey }),
        sessionId,
    };
}

/** All accounts follow each other, except the last, which has one pending request. */
export async function seedMembers(context: AppContext): Promise<SeedMembers> {
    const members = await Promise.all(
        SEED_ACCOUNTS.map((account, index) => createMember(context, account, index)),
    );
    const mainMember = getCyclicItem(members, 0);
    const connectedMembers = members.slice(0, -1);
    for (const follower of connectedMembers) {
        for (const followee of connectedMembers.filter((member) => member !== follower)) {
            followActor(context, follower.id, followee.publicId);
            acceptFollowRequest(context, { followerId: follower.id, followeeId: followee.id });
        }
    }
    followActor(context, getCyclicItem(members, members.length - 1).id, mainMember.publicId);
    return { mainMember, friends: connectedMembers.slice(1) };
}
