import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';

/** Any status but `active` hides the account and closes its sockets. `deleting` is final. */
export function setActorStatus(
    { db, events, realtime }: AppContext,
    actor: Actor,
    status: Actor['status'],
): void {
    runInTransaction(db, () => {
        const isExistingActor = and(eq(actors.id, actor.id), ne(actors.status, 'deleting'));
        if (db.update(actors).set({ status }).where(isExistingActor).run().changes > 0) {
            events.emit('actor.statusChanged', { ...actor, status });
        }
    });
    if (status !== 'active') {
        realtime.closeConnections(actor.id);
    }
}
