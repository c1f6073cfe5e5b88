import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { type Database, openDatabase } from './db/database.ts';
import { MediaStorage } from './modules/media/MediaStorage.ts';

/** Opens the database and the media files in `dataDirectory`, and creates them if absent. */
export function openDataDirectory(dataDirectory: string): {
    db: Database;
    mediaStorage: MediaStorage;
} {
    const mediaDirectory = path.resolve(dataDirectory, 'media');
    mkdirSync(mediaDirectory, { recursive: true, mode: 0o700 });
    return {
        db: openDatabase(path.join(dataDirectory, 'shortroll.sqlite')),
        mediaStorage: new MediaStorage(mediaDirectory),
    };
}
