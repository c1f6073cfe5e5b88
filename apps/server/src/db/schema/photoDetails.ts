import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';
import { createPostReference } from './posts.ts';

export const photoDetails = sqliteTable('photo_details', {
    postId: createPostReference().primaryKey(),
    cameraMake: text(),
    cameraModel: text(),
    exposure: text(),
    /** ISO 8601 local time, with its UTC offset if the camera recorded one. */
    takenAt: text(),
    /** Rounded to two decimals, about 1 km. Null unless the author included the location. */
    lat: real(),
    lng: real(),
    placeName: text(),
    weatherSummary: text(),
    temperatureC: real(),
});

/** Hashes of the originals that have earned a badge. A row outlives its post. */
export const usedOriginHashes = sqliteTable(
    'used_origin_hashes',
    { originHash: text().primaryKey(), authorId: createActorReference() },
    (table) => [index('used_origin_hashes_author').on(table.authorId)],
);
