import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import { formatTimestamp } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Actor } from '../../db/schema/actors.ts';
import { passwordCredentials } from '../../db/schema/auth.ts';
import type { MediaRow } from '../../db/schema/media.ts';
import { serializeCurrentUser } from '../users/actors.ts';
import { EXPORT_MEDIA_QUERY, EXPORT_QUERIES } from './exportQueries.ts';

const ROW_BATCH_SIZE = 500;

const EXTENSIONS_BY_CONTENT_TYPE: Record<string, string> = {
    'image/jpeg': 'jpg',
    'audio/mp4': 'm4a',
    'audio/aac': 'aac',
};

type ExportRow = { sortKey: number; createdAt?: number };

/** Reads in batches, because an open cursor would block every other query on the connection. */
function* generateJsonArray(db: Database, query: string, actorId: number): Generator<string> {
    const statement = db.$client.prepare<object, ExportRow>(
        `${query} ORDER BY sortKey LIMIT ${ROW_BATCH_SIZE}`,
    );
    let afterKey = 0;
    let rows: ExportRow[];
    yield '[';
    do {
        rows = statement.all({ actorId, afterKey });
        for (const { sortKey, createdAt, ...fields } of rows) {
            const item = { ...fields, createdAt: createdAt && formatTimestamp(createdAt) };
            yield `${afterKey === 0 ? '' : ','}\n${JSON.stringify(item)}`;
            afterKey = sortKey;
        }
    } while (rows.length === ROW_BATCH_SIZE);
    yield '\n]\n';
}

function createProfileJson(db: Database, actor: Actor): string {
    const credentials = db
        .select({ email: passwordCredentials.email })
        .from(passwordCredentials)
        .where(eq(passwordCredentials.actorId, actor.id))
        .get();
    const createdAt = formatTimestamp(actor.createdAt);
    return JSON.stringify({ ...serializeCurrentUser(actor), ...credentials, createdAt }, null, 4);
}

/** Streams a ZIP archive. Only the archive's directory of file names is held in memory. */
export function createAccountExport({ db, mediaStorage }: AppContext, actor: Actor): Readable {
    const archive = new ZipFile();
    const output = archive.outputStream as Readable;
    let currentInput: Readable | undefined;
    archive.on('error', (error: Error) => output.destroy(error));
    // Otherwise an aborted download would leave the current media file open.
    output.on('close', () => currentInput?.destroy());

    function addEntry(name: string, openInput: () => Readable): void {
        archive.addReadStreamLazy(name, { compress: name.endsWith('.json') }, (provideInput) => {
            currentInput = openInput().on('error', (error) => output.destroy(error));
            provideInput(null, currentInput);
        });
    }

    addEntry('profile.json', () => Readable.from(createProfileJson(db, actor)));
    for (const [name, query] of Object.entries(EXPORT_QUERIES)) {
        addEntry(name, () => Readable.from(generateJsonArray(db, query, actor.id)));
    }
    const mediaRows = db.$client
        .prepare<object, Pick<MediaRow, 'key' | 'contentType'>>(EXPORT_MEDIA_QUERY)
        .all({ actorId: actor.id });
    for (const { key, contentType } of mediaRows) {
        const name = `media/${key}.${EXTENSIONS_BY_CONTENT_TYPE[contentType]}`;
        addEntry(name, () => createReadStream(mediaStorage.getAbsolutePath(key, 'full')));
    }
    archive.end();
    return output;
}
