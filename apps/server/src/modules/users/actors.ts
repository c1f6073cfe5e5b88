import type { CurrentUser } from '@shortroll/contracts/users';
import { and, eq } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { isActorVisible } from '../../db/visibility.ts';
import { requireFound } from '../../http/ApiError.ts';

export function createActor({ db, clock }: AppContext, fields: Partial<Actor> = {}): Actor {
    return db
        .insert(actors)
        .values({ publicId: createUuidV7(), createdAt: clock.now(), ...fields })
        .returning()
        .get();
}

export function getActorById(db: Database, actorId: number): Actor {
    return requireFound(db.select().from(actors).where(eq(actors.id, actorId)).get(), 'user');
}

/** Ignores visibility. Use it only where the response reveals nothing about the actor. */
export function getActor(db: Database, publicId: string): Actor {
    const actor = db.select().from(actors).where(eq(actors.publicId, publicId)).get();
    return requireFound(actor, `user ${publicId}`);
}

export function getVisibleActor(db: Database, viewerId: number, publicId: string): Actor {
    const actor = db
        .select()
        .from(actors)
        .where(and(eq(actors.publicId, publicId), isActorVisible(viewerId)))
        .get();
    return requireFound(actor, `user ${publicId}`);
}

export function serializeCurrentUser(actor: Actor): CurrentUser {
    return {
        id: actor.publicId,
        handle: actor.handle,
        displayName: actor.displayName,
        bio: actor.bio,
        avatarKey: actor.avatarKey,
        isPrivate: actor.isPrivate,
        federationEnabled: actor.federationEnabled,
        role: actor.role,
        isSuspended: actor.status === 'suspended',
    };
}
