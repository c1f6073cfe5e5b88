import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createClientId } from '@/lib/clientId';
import { hashBytes } from './hashing';
import type { Files } from './types';

/** The system can purge the cache directory, but not the document directory. */
function getStoredFile(fileId: string): File {
    return new File(Paths.document, fileId);
}

function getDownloadDirectory(): Directory {
    return new Directory(Paths.cache, 'downloads');
}

export const files: Files = {
    hashBytes,
    readBytes: (uri) => new File(uri).bytes(),
    getStoredUri: (fileId) => getStoredFile(fileId).uri,

    async storeBytes(bytes, extension) {
        const file = getStoredFile(`${createClientId()}.${extension}`);
        file.create();
        await file.write(bytes);
        return file.name;
    },

    deleteStoredFile(fileId) {
        const file = getStoredFile(fileId);
        if (file.exists) {
            file.delete();
        }
    },

    async shareDownload({ uri, headers }, fileName) {
        const directory = getDownloadDirectory();
        directory.create({ idempotent: true });
        const destination = new File(directory, fileName);
        await File.downloadFileAsync(uri, destination, { headers, idempotent: true });
        await shareAsync(destination.uri);
    },

    deleteDownloads() {
        const directory = getDownloadDirectory();
        if (directory.exists) {
            directory.delete();
        }
    },

    async appendToForm(form, fieldName, uri) {
        // React Native reports a missing file as a network error, which a queue would retry forever.
        if (!new File(uri).exists) {
            throw new Error(`the file of form field ${fieldName} does not exist`);
        }
        // React Native streams a { uri } part from disk. The DOM typings know only Blob parts.
        const filePart = { uri, name: fieldName, type: 'application/octet-stream' };
        form.append(fieldName, filePart as unknown as Blob);
    },
};
