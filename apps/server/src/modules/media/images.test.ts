import { MAX_IMAGE_BYTES } from '@shortroll/contracts/media';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createImage, listMediaFiles, uploadFile, uploadTestImage } from '../../testing/media.ts';
import { countRows, createTestApp } from '../../testing/testApp.ts';
import { createTestUser } from '../../testing/users.ts';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 51/1 11/1' } };

let app, user;
beforeEach(async () => {
    app = await createTestApp();
    user = createTestUser(app);
});

async function uploadAndDownload(bytes) {
    const { key } = (await uploadFile(user, bytes)).json();
    return (await user.get(`/media/${key}`)).rawPayload;
}

async function createTruncatedJpeg(suffix = []) {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const jpeg = await sharp({ create: { width: 300, height: 900, channels: 3, noise } })
        .jpeg()
        .toBuffer();
    return Buffer.concat([jpeg.subarray(0, jpeg.length * 0.9), Buffer.from(suffix)]);
}

describe('accepted images', () => {
    it('stores a JPEG without metadata byte for byte, with its colour profile', async () => {
        const jpeg = await createImage().withIccProfile('p3').jpeg().toBuffer();

        expect(await uploadAndDownload(jpeg)).toEqual(jpeg);
    });

    it('removes EXIF', async () => {
        const jpeg = await createImage().withExif(GPS_EXIF).jpeg().toBuffer();

        expect((await uploadAndDownload(jpeg)).includes('Exif')).toBe(false);
    });

    it('removes the EXIF of an appended image', async () => {
        const primaryImage = await createImage().jpeg().toBuffer();
        const appendedImage = await createImage().withExif(GPS_EXIF).jpeg().toBuffer();

        const stored = await uploadAndDownload(Buffer.concat([primaryImage, appendedImage]));

        expect(stored.includes('Exif')).toBe(false);
    });

    it('applies the EXIF orientation', async () => {
        const jpeg = await createImage({ width: 60, height: 40 })
            .withMetadata({ orientation: 6 })
            .jpeg()
            .toBuffer();

        expect((await uploadFile(user, jpeg)).json()).toMatchObject({ width: 40, height: 60 });
    });

    it('limits the longer side to 2048 pixels', async () => {
        const jpeg = await createImage({ width: 4096, height: 1024 }).jpeg().toBuffer();

        expect((await uploadFile(user, jpeg)).json()).toMatchObject({ width: 2048, height: 512 });
    });

    it('converts Display P3 colours to sRGB when it re-encodes', async () => {
        const png = await createImage({ background: '#d03020' })
            .withIccProfile('p3')
            .png()
            .toBuffer();

        const pixels = await sharp(await uploadAndDownload(png))
            .raw()
            .toBuffer();

        const expectedColour = [0xd0, 0x30, 0x20].map((value) => expect.closeTo(value, -0.8));
        expect([...pixels.subarray(0, 3)]).toEqual(expectedColour);
    });

    it.each(['png', 'webp'])('flattens a transparent %s onto white', async (format) => {
        const bytes = await createImage({ channels: 4, background: '#00000000' })
            .toFormat(format)
            .toBuffer();

        const pixels = await sharp(await uploadAndDownload(bytes))
            .raw()
            .toBuffer();

        expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
    });

    it.each(['cmyk', 'b-w'])('converts a %s JPEG to sRGB', async (colourSpace) => {
        const jpeg = await createImage().toColourspace(colourSpace).jpeg().toBuffer();

        const metadata = await sharp(await uploadAndDownload(jpeg)).metadata();

        expect(metadata).toMatchObject({ space: 'srgb', channels: 3 });
    });
});

describe('refused uploads', () => {
    it.each([
        ['an empty file', 415, () => Buffer.alloc(0)],
        ['text', 415, () => Buffer.from('not an image')],
        ['an SVG', 415, () => Buffer.from('<svg width="9" height="9"/>')],
        ['a HEIF container', 415, () => createImage().heif({ compression: 'av1' }).toBuffer()],
        ['a truncated JPEG', 415, () => createTruncatedJpeg()],
        ['a truncated JPEG with an end marker', 415, () => createTruncatedJpeg([0xff, 0xd9])],
        ['a file over the byte limit', 413, () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
        [
            'an image over the pixel limit',
            413,
            () =>
                createImage({ width: 11_000, height: 10_001 })
                    .jpeg({ optimiseCoding: false })
                    .toBuffer(),
        ],
    ])(
        'answers %s with %i and stores nothing',
        async (_description, expectedStatus, createBytes) => {
            const response = await uploadFile(user, await createBytes());

            expect(response.statusCode).toBe(expectedStatus);
            expect(countRows(app, 'media')).toBe(0);
            expect(listMediaFiles(app)).toEqual([]);
        },
    );

    it('names a missing file part', async () => {
        const response = await uploadFile(user, 'a text field');

        expect(response.statusCode).toBe(400);
        expect(response.json().message).toContain('file');
    });
});

describe('GET /media/:key', () => {
    it('hides an unattached upload from other members', async () => {
        const key = await uploadTestImage(user);

        expect((await createTestUser(app).get(`/media/${key}`)).statusCode).toBe(404);
    });

    it('forbids shared caches', async () => {
        const response = await user.get(`/media/${await uploadTestImage(user)}`);

        expect(response.headers['cache-control']).toMatch(/^private/);
    });

    it('serves a square JPEG thumbnail', async () => {
        const response = await user.get(`/media/${await uploadTestImage(user)}?size=thumbnail`);

        expect(response.headers['content-type']).toBe('image/jpeg');
        expect(await sharp(response.rawPayload).metadata()).toMatchObject({
            width: 400,
            height: 400,
        });
    });

    it('serves a byte range', async () => {
        const url = `/media/${await uploadTestImage(user)}`;

        const response = await app.inject({
            url,
            headers: { ...user.headers, range: 'bytes=0-1' },
        });

        expect(response.statusCode).toBe(206);
        expect([...response.rawPayload]).toEqual([0xff, 0xd8]);
    });
});
