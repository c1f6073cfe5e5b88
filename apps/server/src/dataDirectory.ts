import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { type Database, openDatabase } from './db/database.ts';
import { MediaStorage } from './modules/media/MediaStorage.ts';

export function getDatabasePath(dataDirectory: string): string {
    return path.resolve(dataDirectory, 'shortroll.sqlite');
}

export function getMediaDirectory(dataDirectory: string): string {
    return path.resolve(dataDirectory, 'media');
}

/** Opens the database and the media files in `dataDirectory`, and creates them if absent. */
export function openDataDirectory(dataDirectory: string): {
    db: Database;
    mediaStorage: MediaStorage;
} {
    const mediaDirectory = getMediaDirectory(dataDirectory);
    mkdirSync(mediaDirectory, { recursive: true, mode: 0o700 });
    return {
        db: openDatabase(getDatabasePath(dataDirectory)),
        mediaStorage: new MediaStorage(mediaDirectory),
    };
}
