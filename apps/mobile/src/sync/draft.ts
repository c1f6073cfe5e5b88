import { formatISO } from 'date-fns';
import { decodePhoto, renderFilteredJpeg } from '@/lib/capture/filterRendering';
import { readPhotoMetadata } from '@/lib/capture/photoMetadata';
import { createClientId } from '@/lib/clientId';
import { MAX_PHOTO_SIZE } from '@/lib/imageSize';
import type { DeviceServices, Files } from '@/services/types';
import type { Draft, DraftPhoto } from '@/stores/draftStore';
import { addQueuedPost } from '@/stores/uploadQueueStore';

/** Reads the EXIF before the conversion, which discards it. */
export async function loadLibraryPhoto(
    { files, photoLibrary }: DeviceServices,
    uri: string,
): Promise<DraftPhoto> {
    const metadata = readPhotoMetadata(await files.readBytes(uri));
    const jpeg = await photoLibrary.convertToJpeg(uri, MAX_PHOTO_SIZE);
    return { ...metadata, image: decodePhoto(await files.readBytes(jpeg.uri)), origin: null };
}

export async function loadCameraPhoto(
    services: DeviceServices,
    uri: string,
    sessionId: string,
): Promise<DraftPhoto> {
    const captureTime = new Date();
    const photo = await loadLibraryPhoto(services, uri);
    const bytes = await services.files.readBytes(uri);
    const imageHash = await services.files.hashBytes(bytes);
    return {
        ...photo,
        cameraDetails: { ...photo.cameraDetails, takenAt: formatISO(captureTime) },
        origin: { bytes, receipt: { imageHash, sessionId, capturedAt: captureTime.toISOString() } },
    };
}

async function storeClip(files: Files, uri: string | null): Promise<string | null> {
    return uri === null ? null : files.storeBytes(await files.readBytes(uri), 'm4a');
}

/** Renders the filter, copies every file to durable storage, then queues the post. */
export async function enqueueDraft(files: Files, draft: Draft, photo: DraftPhoto): Promise<void> {
    const { caption, altText, filterId, filterIntensity, location } = draft;
    const details = { ...photo.cameraDetails, ...location, includeLocation: location !== null };
    const origin = photo.origin && {
        fileId: await files.storeBytes(photo.origin.bytes, 'jpg'),
        receipt: photo.origin.receipt,
    };
    addQueuedPost({
        clientId: createClientId(),
        fields: { caption, altText, filterId, filterIntensity, details },
        imageFileId: await files.storeBytes(renderFilteredJpeg(photo.image, draft), 'jpg'),
        origin,
        ambientAudioFileId: await storeClip(files, draft.ambientAudioUri),
        voiceNoteFileId: await storeClip(files, draft.voiceNoteUri),
        mediaKeysByFileId: {},
        errorText: null,
    });
}
