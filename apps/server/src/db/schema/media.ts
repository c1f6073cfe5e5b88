import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';

export const media = sqliteTable(
    'media',
    {
        id: integer().primaryKey({ autoIncrement: true }),
        key: text().notNull().unique(),
        ownerId: createActorReference(),
        kind: text({ enum: ['image', 'audio'] }).notNull(),
        contentType: text().notNull(),
        /** Null for audio. */
        imageProperties: text({ mode: 'json' }).$type<ImageProperties>(),
        /** SHA-256 of the camera original, if the upload had a valid receipt. */
        originHash: text(),
        /** Null until the upload is attached. */
        attachmentType: text({ enum: ['avatar', 'post', 'conversation'] }),
        /** Row id in `actors`, `posts` or `conversations`, according to `attachmentType`. */
        attachmentId: integer(),
        createdAt: integer().notNull(),
    },
    (table) => [
        index('media_owner').on(table.ownerId),
        index('media_attachment').on(table.attachmentType, table.attachmentId),
    ],
);
export type MediaRow = typeof media.$inferSelect;
export type ImageProperties = { width: number; height: number; thumbhash: string };
