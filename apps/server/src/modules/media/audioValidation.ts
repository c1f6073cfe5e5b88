import { MAX_AUDIO_BYTES, MAX_AUDIO_DURATION_SECONDS } from '@shortroll/contracts/media';
import { ADTS, BufferSource, Input, MP4 } from 'mediabunny';
import { parseBuffer } from 'music-metadata';
import { ApiError } from '../../http/ApiError.ts';

/** Encoders pad a clip to whole frames. */
const DURATION_TOLERANCE_SECONDS = 0.5;

type AacProperties = { contentType: string; durationSeconds: number };

/** Uses two parsers: music-metadata reports MP3 in MP4 as AAC, and Mediabunny accepts truncation. */
async function readAacProperties(bytes: Buffer): Promise<AacProperties | null> {
    const { format } = await parseBuffer(bytes);
    if (!format.codec?.includes('AAC')) {
        return null;
    }
    using input = new Input({ source: new BufferSource(bytes), formats: [MP4, ADTS] });
    const [track, ...otherTracks] = await input.getTracks();
    if ((await track?.getCodec()) !== 'aac' || otherTracks.length > 0) {
        return null;
    }
    const contentType = (await input.getFormat()) === MP4 ? 'audio/mp4' : 'audio/aac';
    const durationSeconds = await input.computeDuration();
    return durationSeconds > 0 ? { contentType, durationSeconds } : null;
}

/** Returns the content type of an AAC clip within the limits, or throws a 413 or 415. */
export async function validateAudio(bytes: Buffer): Promise<string> {
    if (bytes.length > MAX_AUDIO_BYTES) {
        const message = `audio size ${bytes.length} exceeds MAX_AUDIO_BYTES (${MAX_AUDIO_BYTES})`;
        throw new ApiError(413, 'AUDIO_TOO_LONG', message);
    }
    const properties = await readAacProperties(bytes).catch(() => null);
    if (!properties) {
        throw new ApiError(415, 'UNSUPPORTED_MEDIA', 'file is not complete AAC in MP4 or ADTS');
    }
    const { contentType, durationSeconds } = properties;
    if (durationSeconds > MAX_AUDIO_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) {
        const limit = `MAX_AUDIO_DURATION_SECONDS (${MAX_AUDIO_DURATION_SECONDS})`;
        const message = `audio duration ${durationSeconds.toFixed(1)} s exceeds ${limit}`;
        throw new ApiError(413, 'AUDIO_TOO_LONG', message);
    }
    return contentType;
}
