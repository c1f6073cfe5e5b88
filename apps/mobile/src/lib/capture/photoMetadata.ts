import { MAX_DETAIL_LENGTH, type PhotoDetailsInput } from '@shortroll/contracts/publishing';
import { type ExpandedTags, load as loadTags } from 'exifreader';
import { z } from 'zod';
import type { Coordinates } from '@/services/types';

export type PhotoMetadata = {
    cameraDetails: Pick<PhotoDetailsInput, 'cameraMake' | 'cameraModel' | 'exposure' | 'takenAt'>;
    coordinates: Coordinates | null;
};

type ExifTags = NonNullable<ExpandedTags['exif']>;

function readText(tag: { description: string } | undefined): string | null {
    return tag?.description.trim().slice(0, MAX_DETAIL_LENGTH) || null;
}

/** Returns 0 for an absent tag or a zero denominator. */
function readRational(tag: { value: unknown } | undefined): number {
    const [numerator, denominator] = Array.isArray(tag?.value) ? tag.value : [];
    return denominator ? numerator / denominator : 0;
}

function readExposure(exif: ExifTags): string | null {
    const seconds = readRational(exif.ExposureTime);
    const fNumber = readRational(exif.FNumber);
    const [iso] = [exif.ISOSpeedRatings?.value].flat();
    const shutterSpeed =
        seconds <= 0.25 ? `1/${Math.round(1 / seconds)}` : Number(seconds.toFixed(1));
    const parts = [
        seconds && `${shutterSpeed} s`,
        fNumber && `ƒ/${Number(fNumber.toFixed(1))}`,
        iso && `ISO ${iso}`,
    ];
    return parts.filter(Boolean).join(' · ') || null;
}

/** Rewrites the text without a Date, so the device's time zone cannot shift it. */
function readTakenAt(exif: ExifTags): string | null {
    const localTime = readText(exif.DateTimeOriginal)?.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
    // A camera whose clock was never set writes zeros or spaces.
    if (!z.iso.datetime({ local: true }).safeParse(localTime).success) {
        return null;
    }
    const offset = readText(exif.OffsetTimeOriginal)?.match(/^[+-][01]\d:[0-5]\d$/)?.[0] ?? '';
    return localTime + offset;
}

/** Some phones write 0,0 when they have no fix. */
function readCoordinates(gps: ExpandedTags['gps']): Coordinates | null {
    const { Latitude: lat = NaN, Longitude: lng = NaN } = gps ?? {};
    const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
    return isValid ? { lat, lng } : null;
}

/** Unreadable metadata counts as none, because the photo itself can still be usable. */
export function readPhotoMetadata(bytes: Uint8Array<ArrayBuffer>): PhotoMetadata {
    try {
        // XMP needs a DOM parser, which Hermes lacks.
        const { exif = {}, gps } = loadTags(bytes.buffer, {
            expanded: true,
            excludeTags: { xmp: true },
        });
        return {
            cameraDetails: {
                cameraMake: readText(exif.Make),
                cameraModel: readText(exif.Model),
                exposure: readExposure(exif),
                takenAt: readTakenAt(exif),
            },
            coordinates: readCoordinates(gps),
        };
    } catch {
        return { cameraDetails: {}, coordinates: null };
    }
}
