import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaSize } from '@shortroll/contracts/media';

const PARTIAL_FILE_SUFFIX = '.partial';

/** Media files on the local disk, sharded by the first two characters of the key. */
export class MediaStorage {
    readonly rootDirectory: string;

    constructor(rootDirectory: string) {
        this.rootDirectory = rootDirectory;
    }

    getRelativePath(key: string, size: MediaSize): string {
        return `${key.slice(0, 2)}/${key}.${size}`;
    }

    getAbsolutePath(key: string, size: MediaSize): string {
        return path.join(this.rootDirectory, this.getRelativePath(key, size));
    }

    /** Resolves after the file and its directory entry are synced. */
    async writeFile(key: string, size: MediaSize, bytes: Buffer): Promise<void> {
        const filePath = this.getAbsolutePath(key, size);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath + PARTIAL_FILE_SUFFIX, bytes, { flush: true });
        await rename(filePath + PARTIAL_FILE_SUFFIX, filePath);
        await using directory = await open(path.dirname(filePath));
        await directory.sync();
    }

    /** Idempotent. Deletes every size of `key`, and what a failed write left of it. */
    async deleteFiles(key: string): Promise<void> {
        for (const size of ['full', 'thumbnail'] as const) {
            const filePath = this.getAbsolutePath(key, size);
            await rm(filePath, { force: true });
            await rm(filePath + PARTIAL_FILE_SUFFIX, { force: true });
        }
    }
}
