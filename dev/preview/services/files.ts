import { hashBytes } from '@/services/hashing';
import type { Files } from '@/services/types';

const CONTENT_TYPES = { jpg: 'image/jpeg', m4a: 'audio/mp4' };

/** A file id is the file's data URL, so a queued file is persisted with its queue. */
export const files: Files = {
    hashBytes,
    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    getStoredUri: (fileId) => fileId,
    deleteStoredFile() {},
    deleteDownloads() {},

    async storeBytes(bytes, extension) {
        const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
        return `data:${CONTENT_TYPES[extension]};id=${crypto.randomUUID()};base64,${base64}`;
    },

    async shareDownload({ uri, headers }, fileName) {
        const href = URL.createObjectURL(await (await fetch(uri, { headers })).blob());
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },

    async appendToForm(form, fieldName, uri) {
        form.append(fieldName, await (await fetch(uri)).blob());
    },
};
