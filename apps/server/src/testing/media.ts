import { readdirSync } from 'node:fs';
import sharp from 'sharp';

export function createImage({
    width = 64,
    height = 48,
    background = '#3366cc',
    channels = 3,
} = {}) {
    return sharp({ create: { width, height, background, channels } });
}

/** Posts a multipart form. Buffers in `parts` become file parts and strings become fields. */
export function uploadFile(user, bytes, parts = {}) {
    const form = new FormData();
    for (const [name, value] of Object.entries({ file: bytes, ...parts })) {
        form.append(name, typeof value === 'string' ? value : new File([value], name));
    }
    return user.post('/media', form);
}

export async function uploadTestImage(user) {
    return (await uploadFile(user, await createImage().jpeg().toBuffer())).json().key;
}

export function listMediaFiles(app) {
    return readdirSync(app.context.mediaStorage.rootDirectory, {
        recursive: true,
        withFileTypes: true,
    })
        .filter((entry) => entry.isFile())
        .map((entry) => entry.name);
}
