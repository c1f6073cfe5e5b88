import {
    createAudioPlayer,
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    useAudioRecorder,
} from 'expo-audio';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { Audio, RecorderProps } from './types';

/** While recording is allowed, iOS uses the play-and-record session category. */
function configureAudioSession(allowsRecording: boolean): Promise<void> {
    return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

function Recorder({ ref, maxDurationSeconds, onFinish }: RecorderProps): null {
    // HIGH_QUALITY records AAC on both platforms; LOW_QUALITY records AMR on Android.
    const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
    const handleFinish = useEffectEvent(onFinish);

    useImperativeHandle(ref, () => ({
        // Before the recording has started, stop() emits no status update.
        stopRecording: () => (recorder.isRecording ? void recorder.stop() : onFinish(null)),
    }));

    useEffect(() => {
        const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
            if (status.isFinished || status.hasError) {
                handleFinish(status.hasError ? null : status.url);
            }
        });
        configureAudioSession(true)
            .then(() => recorder.prepareToRecordAsync())
            .then(() => recorder.record({ forDuration: maxDurationSeconds }))
            .catch(() => handleFinish(null));
        return () => {
            subscription.remove();
            void configureAudioSession(false);
        };
    }, [recorder, maxDurationSeconds]);

    return null;
}

export const audio: Audio = {
    requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).granted,
    Recorder,

    playClip(source, onEnd) {
        const player = createAudioPlayer(source);
        const subscription = player.addListener('playbackStatusUpdate', (status) => {
            if (status.didJustFinish || status.error) {
                onEnd(!status.didJustFinish);
            }
        });
        const playbackStart = configureAudioSession(false)
            .then(() => player.play())
            .catch(() => onEnd(true));
        return () => {
            subscription.remove();
            void playbackStart.then(() => {
                player.pause();
                player.remove();
                player.release();
            });
        };
    },
};
