import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { DAY_MS } from '../../../clock.ts';
import type { Actor } from '../../../db/schema/actors.ts';
import type { JobType } from '../../../jobs/JobQueue.ts';
import type { FederationContext } from '../localActors.ts';
import { recordContact } from './inboxes.ts';

/** A Follow or a Like. */
const relationSchema = z.object({
    type: z.enum(['Follow', 'Like']),
    uri: z.string(),
    actorUri: z.string(),
    objectUri: z.string(),
});
export type Relation = z.infer<typeof relationSchema>;

/** Describes an activity without its content, which is read at delivery time. */
const activityPlanSchema = z.discriminatedUnion('type', [
    z.object({ type: z.enum(['Relation', 'Accept', 'Reject', 'Undo']), relation: relationSchema }),
    z.object({ type: z.enum(['CreatePost', 'UpdatePost']), postId: z.int() }),
    z.object({ type: z.literal('CreateReply'), commentId: z.int() }),
    z.object({ type: z.literal('DeleteNote'), noteUri: z.string() }),
    z.object({ type: z.enum(['UpdateActor', 'DeleteActor']) }),
]);
type ActivityPlan = z.infer<typeof activityPlanSchema>;

const deliverySchema = z.object({
    senderIdentifier: z.string(),
    inboxUrl: z.string(),
    activityUri: z.string(),
    plan: activityPlanSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;

export const deliverJob: JobType<Delivery> = {
    name: 'federation.deliver',
    payloadSchema: deliverySchema,
    concurrency: 500,
    maxAgeMs: DAY_MS,
};

export function createActivityUri(federation: FederationContext, sender: Actor): string {
    return `${federation.getActorUri(sender.publicId)}#activities/${randomUUID()}`;
}

/** Enqueues one job per distinct inbox. A sender's deliveries to one server stay in order. */
export function enqueueDeliveries(
    federation: FederationContext,
    sender: Actor,
    inboxUrls: string[],
    plan: ActivityPlan,
): void {
    const activityUri = createActivityUri(federation, sender);
    for (const inboxUrl of new Set(inboxUrls)) {
        recordContact(federation.data.db, sender.id, inboxUrl);
        federation.data.jobQueue.enqueueJob(
            deliverJob,
            { senderIdentifier: sender.publicId, inboxUrl, activityUri, plan },
            { orderingKey: `${sender.publicId} ${new URL(inboxUrl).origin}` },
        );
    }
}
