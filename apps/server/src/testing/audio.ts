import {
    AdtsOutputFormat,
    BufferTarget,
    EncodedAudioPacketSource,
    EncodedPacket,
    Mp3OutputFormat,
    Mp4OutputFormat,
    Output,
    WavOutputFormat,
} from 'mediabunny';
import { uploadFile } from './media.ts';

const SAMPLE_RATE = 48_000;

const CONTAINERS = {
    mp4: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    fragmentedMp4: new Mp4OutputFormat({ fastStart: 'fragmented' }),
    adts: new AdtsOutputFormat(),
    mp3: new Mp3OutputFormat(),
    wav: new WavOutputFormat(),
};

/** One mono frame of silence per codec. */
const CODECS = {
    aac: {
        codecString: 'mp4a.40.2',
        description: Buffer.from('1188', 'hex'),
        frame: Buffer.from('00c800802380', 'hex'),
        sampleCount: 1024,
    },
    mp3: {
        codecString: 'mp3',
        frame: Buffer.concat([Buffer.from('fffb14c0', 'hex')], 96),
        sampleCount: 1152,
    },
    'pcm-s16': { codecString: 'pcm-s16', frame: Buffer.alloc(2048), sampleCount: 1024 },
};

export async function createAudio({ codec = 'aac', container = 'mp4', durationSeconds = 1 } = {}) {
    const { codecString, description, frame, sampleCount } = CODECS[codec];
    const decoderConfig = {
        codec: codecString,
        description,
        numberOfChannels: 1,
        sampleRate: SAMPLE_RATE,
    };
    const output = new Output({ format: CONTAINERS[container], target: new BufferTarget() });
    const source = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(source);
    await output.start();
    const frameSeconds = sampleCount / SAMPLE_RATE;
    for (let timestamp = 0; timestamp < durationSeconds; timestamp += frameSeconds) {
        await source.add(new EncodedPacket(frame, 'key', timestamp, frameSeconds), {
            decoderConfig,
        });
    }
    await output.finalize();
    return Buffer.from(output.target.buffer);
}

export async function uploadTestAudio(user) {
    return (await uploadFile(user, await createAudio())).json().key;
}
