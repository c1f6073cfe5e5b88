import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { audio } from '@/services/audio';
import type {
    Audio,
    AudioSource,
    Camera,
    CameraViewProps,
    Location,
    RecorderProps,
} from '@/services/types';

const VIEWFINDER_URI = Asset.fromModule(require('../../assets/viewfinder.jpg')).uri;
const CLIP_URI = Asset.fromModule(require('../../assets/waves.m4a')).uri;

// Loaded at startup, so that capturing and recording work offline as they do on a phone.
const viewfinderBlob = fetch(VIEWFINDER_URI).then((response) => response.blob());
const clipBlob = fetch(CLIP_URI).then((response) => response.blob());

/** Set `localStorage.deniedPermissions = 'camera microphone location'` to preview a denial. */
function isGranted(permission: 'camera' | 'microphone' | 'location'): boolean {
    return !localStorage.getItem('deniedPermissions')?.includes(permission);
}

async function capturePhoto(): Promise<string> {
    const jpeg = await viewfinderBlob;
    // Trailing bytes give each capture its own hash, as sensor noise does on a phone.
    return URL.createObjectURL(new Blob([jpeg, crypto.randomUUID()], { type: 'image/jpeg' }));
}

function FakeCameraView({ ref, facing }: CameraViewProps): ReactNode {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    const transform = [{ scaleX: facing === 'front' ? -1 : 1 }];
    return (
        <Image
            source={VIEWFINDER_URI}
            contentFit="contain"
            style={[StyleSheet.absoluteFill, { transform }]}
        />
    );
}

function FakeRecorder({ ref, maxDurationSeconds, onFinish }: RecorderProps): null {
    function stopRecording(): void {
        void clipBlob.then((clip) => onFinish(URL.createObjectURL(clip)));
    }

    const handleTimeout = useEffectEvent(stopRecording);
    useImperativeHandle(ref, () => ({ stopRecording }));
    useEffect(() => {
        const timer = setTimeout(() => handleTimeout(), maxDurationSeconds * 1000);
        return () => clearTimeout(timer);
    }, [maxDurationSeconds]);
    return null;
}

export const fakeCamera: Camera = {
    hasPermission: () => isGranted('camera'),
    requestPermission: async () => isGranted('camera'),
    CameraView: FakeCameraView,
};

/** A browser's audio element sends no request headers, so the clip is downloaded first. */
function playClip({ uri, headers }: AudioSource, onEnd: (hasFailed: boolean) => void): () => void {
    const playback = fetch(uri, { headers })
        .then((response) => response.blob())
        .then((clip) => audio.playClip({ uri: URL.createObjectURL(clip) }, onEnd))
        .catch(() => onEnd(true));
    return () => void playback.then((stopPlayback) => stopPlayback?.());
}

/** Browsers record Opus, which the server refuses. Playback is real. */
export const fakeAudio: Audio = {
    playClip,
    requestMicrophonePermission: async () => isGranted('microphone'),
    Recorder: FakeRecorder,
};

export const fakeLocation: Location = {
    requestPermission: async () => isGranted('location'),
    getPosition: async () => ({ lat: 46.4768, lng: 11.7701 }),
    getPlaceName: async () => 'Canazei, Italy',
};
