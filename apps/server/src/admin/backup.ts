import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import type { AppContext } from '../context.ts';
import { getDatabasePath, getMediaDirectory } from '../dataDirectory.ts';
import type { MediaRow } from '../db/schema/media.ts';
import { MediaStorage } from '../modules/media/MediaStorage.ts';

const MAX_SNAPSHOT_ATTEMPTS = 10;

function listSnapshotMedia(databasePath: string): Pick<MediaRow, 'key' | 'kind'>[] {
    const snapshot = new Sqlite(databasePath);
    const rows = snapshot.prepare<[], MediaRow>('SELECT key, kind FROM media').all();
    snapshot.close();
    return rows;
}

/** Copies the files that the snapshot refers to. Returns the keys of those that do not exist. */
async function copySnapshotMedia(source: MediaStorage, outputDirectory: string): Promise<string[]> {
    const destination = new MediaStorage(getMediaDirectory(outputDirectory));
    const missingKeys: string[] = [];
    for (const { key, kind } of listSnapshotMedia(getDatabasePath(outputDirectory))) {
        const sizes = kind === 'image' ? (['full', 'thumbnail'] as const) : (['full'] as const);
        for (const size of sizes.filter(
            (name) => !existsSync(destination.getAbsolutePath(key, name)),
        )) {
            const bytes = await readFile(source.getAbsolutePath(key, size)).catch(() => null);
            if (bytes) {
                await destination.writeFile(key, size, bytes);
            } else {
                missingKeys.push(key);
            }
        }
    }
    return missingKeys;
}

/** Writes a consistent data directory to the new `outputDirectory` while the server runs. */
export async function writeBackup(
    { db, mediaStorage }: AppContext,
    outputDirectory: string,
): Promise<void> {
    await mkdir(outputDirectory, { mode: 0o700 });
    const databasePath = getDatabasePath(outputDirectory);
    let missingKeys: string[] = [];
    // The server can delete a file after the snapshot; a newer snapshot no longer refers to it.
    for (let attemptCount = 0; attemptCount < MAX_SNAPSHOT_ATTEMPTS; attemptCount++) {
        await rm(databasePath, { force: true });
        // Unlike the backup API, VACUUM INTO does not restart when another process writes.
        db.$client.prepare('VACUUM INTO ?').run(databasePath);
        missingKeys = await copySnapshotMedia(mediaStorage, outputDirectory);
        if (missingKeys.length === 0) {
            return;
        }
    }
    throw new Error(`the backup lacks unreadable media files: ${missingKeys.join(', ')}`);
}
