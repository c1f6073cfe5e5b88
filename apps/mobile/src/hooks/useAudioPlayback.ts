import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useId } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import type { AudioSource } from '@/services/types';
import { useAudioStore } from '@/stores/audioStore';

function releaseSpeaker(playerId: string): void {
    if (useAudioStore.getState().playerId === playerId) {
        useAudioStore.setState({ playerId: null });
    }
}

/** Playback stops when another clip or a recording starts, and when the screen loses focus. */
export function useAudioPlayback(source: AudioSource): {
    isPlaying: boolean;
    togglePlayback: () => void;
} {
    const { audio, dialogs } = useDeviceServices();
    const playerId = useId();
    const isPlaying = useAudioStore((state) => state.playerId === playerId);

    const startPlayback = useEffectEvent(() =>
        audio.playClip(source, (hasFailed) => {
            releaseSpeaker(playerId);
            if (hasFailed) {
                dialogs.showMessage("Couldn't play this", 'Check your connection and try again.');
            }
        }),
    );

    useEffect(() => (isPlaying ? startPlayback() : undefined), [isPlaying]);
    useFocusEffect(useCallback(() => () => releaseSpeaker(playerId), [playerId]));

    function togglePlayback(): void {
        if (useAudioStore.getState().recorderId === null) {
            useAudioStore.setState({ playerId: isPlaying ? null : playerId });
        }
    }

    return { isPlaying, togglePlayback };
}
