import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { activities, type ActivityRow } from '../../db/schema/federation.ts';

export type ActivityKey = Pick<ActivityRow, 'actorId' | 'type' | 'objectId'>;

function matchActivity({ actorId, type, objectId }: ActivityKey): SQL | undefined {
    return and(
        eq(activities.actorId, actorId),
        eq(activities.type, type),
        eq(activities.objectId, objectId),
    );
}

export function saveActivity(db: Database, activity: ActivityRow): void {
    const target = [activities.actorId, activities.type, activities.objectId];
    db.insert(activities).values(activity).onConflictDoUpdate({ target, set: activity }).run();
}

export function findActivity(db: Database, key: ActivityKey): ActivityRow | undefined {
    return db.select().from(activities).where(matchActivity(key)).get();
}

/** `ownerCondition` restricts the search to the activities that the sender may refer to. */
export function findActivityByUri(
    db: Database,
    uri: URL | null,
    ownerCondition: SQL,
): ActivityRow | undefined {
    return db
        .select()
        .from(activities)
        .where(and(eq(activities.uri, uri?.href ?? ''), ownerCondition))
        .get();
}

/** Returns the deleted row. */
export function deleteActivity(db: Database, key: ActivityKey): ActivityRow | undefined {
    return db.delete(activities).where(matchActivity(key)).returning().get();
}
