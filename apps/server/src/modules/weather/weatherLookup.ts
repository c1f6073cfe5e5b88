import findTimeZone from '@photostructure/tz-lookup';
import { timestampSchema } from '@shortroll/contracts/common';
import { eq } from 'drizzle-orm';
import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { DAY_MS } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import { photoDetails } from '../../db/schema/photoDetails.ts';
import type { JobType } from '../../jobs/JobQueue.ts';

export const lookUpWeatherJob: JobType<{ postId: number }> = {
    name: 'weather.lookUp',
    payloadSchema: z.object({ postId: z.int() }),
    concurrency: 4,
    maxAgeMs: DAY_MS,
};

/** A `takenAt` without an offset is read in the time zone of the coordinates. */
function resolveCaptureTime(takenAt: string, lat: number, lng: number): Date {
    if (timestampSchema.safeParse(takenAt).success) {
        return new Date(takenAt);
    }
    const localTime = Temporal.PlainDateTime.from(takenAt);
    return new Date(localTime.toZonedDateTime(findTimeZone(lat, lng)).epochMilliseconds);
}

/** Does nothing unless both the place and the time of the photo are known. */
export async function lookUpWeather(
    { db, weatherSource }: AppContext,
    postId: number,
): Promise<void> {
    const isPostDetails = eq(photoDetails.postId, postId);
    const details = db.select().from(photoDetails).where(isPostDetails).get();
    if (!details?.takenAt || details.lat === null || details.lng === null) {
        return;
    }
    const { lat, lng, takenAt } = details;
    const weather = await weatherSource?.lookup(lat, lng, resolveCaptureTime(takenAt, lat, lng));
    if (weather) {
        const { summary: weatherSummary, temperatureC } = weather;
        db.update(photoDetails).set({ weatherSummary, temperatureC }).where(isPostDetails).run();
    }
}
