import type { PhotoDetails } from '@shortroll/contracts/posts';
import type { PhotoDetailsInput } from '@shortroll/contracts/publishing';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { photoDetails } from '../../db/schema/photoDetails.ts';
import { posts } from '../../db/schema/posts.ts';
import { lookUpWeatherJob } from '../weather/weatherLookup.ts';

const LOCAL_TIME_PATTERN = /^[\d-]+T[\d:]+/;

function roundCoordinate(degrees: number | null | undefined): number | null {
    return typeof degrees === 'number' ? Number(degrees.toFixed(2)) : null;
}

/** Without `includeLocation`, stores no coordinates or place and looks up no weather. */
export function insertPhotoDetails(
    { db, jobQueue }: AppContext,
    postId: number,
    input: PhotoDetailsInput,
): void {
    const { includeLocation, lat, lng, placeName, ...cameraFields } = input;
    const location = includeLocation
        ? { lat: roundCoordinate(lat), lng: roundCoordinate(lng), placeName }
        : {};
    db.insert(photoDetails)
        .values({ postId, ...cameraFields, ...location })
        .run();
    if (includeLocation) {
        jobQueue.enqueueJob(lookUpWeatherJob, { postId });
    }
}

/** The caller checks that the viewer may see the post. */
export function getPhotoDetails(db: Database, postPublicId: string): PhotoDetails {
    const details = db
        .select({ details: photoDetails })
        .from(posts)
        .innerJoin(photoDetails, eq(photoDetails.postId, posts.id))
        .where(eq(posts.publicId, postPublicId))
        .get()?.details;
    return {
        cameraMake: details?.cameraMake || null,
        cameraModel: details?.cameraModel || null,
        exposure: details?.exposure || null,
        takenAt: details?.takenAt?.match(LOCAL_TIME_PATTERN)?.[0] ?? null,
        placeName: details?.placeName || null,
        weatherSummary: details?.weatherSummary ?? null,
        temperatureC: details?.temperatureC ?? null,
    };
}
