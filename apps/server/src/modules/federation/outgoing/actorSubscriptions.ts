import { hash } from 'node:crypto';
import { and, eq, like } from 'drizzle-orm';
import { z } from 'zod';
import { MINUTE_MS } from '../../../clock.ts';
import type { AppContext } from '../../../context.ts';
import { deletedActors, signingKeys } from '../../../db/schema/federation.ts';
import { jobs } from '../../../db/schema/jobs.ts';
import type { JobType } from '../../../jobs/JobQueue.ts';
import { scheduleCompaction } from '../../accounts/databaseCompaction.ts';
import type { FederationContext } from '../localActors.ts';
import { findSigningKey } from '../signingKeys.ts';
import { deliverJob, enqueueDeliveries } from './deliveryQueue.ts';
import { listContactedInboxUrls } from './inboxes.ts';

export const deleteSigningKeyJob: JobType<{ identifier: string }> = {
    name: 'federation.deleteSigningKey',
    payloadSchema: z.object({ identifier: z.string() }),
};

/** Postpones itself until the deleted member's last delivery has ended. */
export function deleteSigningKey(context: AppContext, identifier: string): void {
    const { db, jobQueue } = context;
    const isOwnDelivery = and(
        eq(jobs.type, deliverJob.name),
        like(jobs.orderingKey, `${identifier} %`),
    );
    if (db.select().from(jobs).where(isOwnDelivery).get()) {
        jobQueue.enqueueJob(deleteSigningKeyJob, { identifier }, { delayMs: MINUTE_MS });
    } else {
        db.delete(signingKeys).where(eq(signingKeys.identifier, identifier)).run();
        scheduleCompaction(context);
    }
}

export function subscribeActorsToEvents(federation: FederationContext): void {
    const { db, events, jobQueue } = federation.data;

    events.on('profile.updated', ({ actor }) => {
        if (actor.federationEnabled) {
            enqueueDeliveries(federation, actor, listContactedInboxUrls(db, actor.id), {
                type: 'UpdateActor',
            });
        }
    });

    events.on('actor.statusChanged', (actor) => {
        const identifier = actor.publicId;
        // Without a key, no other server has ever learned of the member.
        if (actor.status === 'deleting' && findSigningKey(db, identifier)) {
            db.insert(deletedActors)
                .values({ identifierHash: hash('sha256', identifier) })
                .run();
            enqueueDeliveries(federation, actor, listContactedInboxUrls(db, actor.id), {
                type: 'DeleteActor',
            });
            jobQueue.enqueueJob(deleteSigningKeyJob, { identifier });
        }
    });
}
