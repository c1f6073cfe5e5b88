import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { MediaSize } from '@shortroll/contracts/media';
import writeFileAtomic from 'write-file-atomic';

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

    /** Resolves after the file and its directory entry are synced. Leaves no partial file. */
    async writeFile(key: string, size: MediaSize, bytes: Buffer): Promise<void> {
        const filePath = this.getAbsolutePath(key, size);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFileAtomic(filePath, bytes);
        await using directory = await open(path.dirname(filePath));
        await directory.sync();
    }

    /** Idempotent. Deletes every size of `key`. */
    async deleteFiles(key: string): Promise<void> {
        await rm(this.getAbsolutePath(key, 'full'), { force: true });
        await rm(this.getAbsolutePath(key, 'thumbnail'), { force: true });
    }
}
