import sharp from 'sharp';
import { readPhotoMetadata } from './photoMetadata';

async function readExif(exif, format = 'jpeg') {
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    return readPhotoMetadata(
        new Uint8Array(await image.withExif(exif).toFormat(format).toBuffer()),
    );
}

// AVIF stores EXIF in the same container as HEIC, which sharp cannot encode.
it.each(['jpeg', 'png', 'webp', 'avif'])('reads the camera from a %s file', async (format) => {
    const { cameraDetails } = await readExif(
        { IFD0: { Make: 'Google ', Model: 'Pixel 9' } },
        format,
    );

    expect(cameraDetails).toMatchObject({ cameraMake: 'Google', cameraModel: 'Pixel 9' });
});

it.each([
    [
        { ExposureTime: '10/6400', FNumber: '178/100', ISOSpeedRatings: '50' },
        '1/640 s · ƒ/1.8 · ISO 50',
    ],
    [{ ExposureTime: '5/2' }, '2.5 s'],
    [{ FNumber: '0/1' }, null],
])('formats the exposure %o', async (tags, expectedExposure) => {
    expect((await readExif({ IFD2: tags })).cameraDetails.exposure).toBe(expectedExposure);
});

it.each([
    [{ DateTimeOriginal: '2019:10:20 18:34:30' }, '2019-10-20T18:34:30'],
    [
        { DateTimeOriginal: '2019:10:20 18:34:30', OffsetTimeOriginal: '+02:00' },
        '2019-10-20T18:34:30+02:00',
    ],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
])('reads the capture time %o', async (tags, expectedTakenAt) => {
    expect((await readExif({ IFD2: tags })).cameraDetails.takenAt).toBe(expectedTakenAt);
});

it.each([
    ['33/1 30/1 0/1', { lat: -33.5, lng: -33.5 }],
    ['0/1 0/1 0/1', null],
])('reads the south-western coordinates %s', async (angle, expectedCoordinates) => {
    const gpsTags = {
        GPSLatitudeRef: 'S',
        GPSLatitude: angle,
        GPSLongitudeRef: 'W',
        GPSLongitude: angle,
    };

    expect((await readExif({ IFD3: gpsTags })).coordinates).toEqual(expectedCoordinates);
});

it('returns no metadata for an unknown format', () => {
    expect(readPhotoMetadata(new Uint8Array(20))).toEqual({ cameraDetails: {}, coordinates: null });
});
