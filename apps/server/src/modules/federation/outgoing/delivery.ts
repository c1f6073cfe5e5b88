import { SendActivityError } from '@fedify/fedify';
import pTimeout from 'p-timeout';
import { isPermanentFailure } from '../downloads.ts';
import type { FederationContext } from '../localActors.ts';
import { buildActivity } from './activityBuilder.ts';
import type { Delivery } from './deliveryQueue.ts';

const DELIVERY_TIMEOUT_MS = 20_000;

/** One attempt. Fedify has no queue here, so the job queue alone decides on retries. */
export async function deliverActivity(
    federation: FederationContext,
    delivery: Delivery,
): Promise<void> {
    const activity = await buildActivity(federation, delivery);
    if (!activity) {
        return;
    }
    const inboxId = new URL(delivery.inboxUrl);
    const sending = federation.sendActivity(
        { identifier: delivery.senderIdentifier },
        { id: inboxId, inboxId },
        activity,
    );
    try {
        await pTimeout(sending, { milliseconds: DELIVERY_TIMEOUT_MS });
    } catch (error) {
        if (!(error instanceof SendActivityError && isPermanentFailure(error.statusCode))) {
            throw error;
        }
    }
}
