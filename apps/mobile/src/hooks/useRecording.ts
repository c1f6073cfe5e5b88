import { useEffect, useId } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAudioStore } from '@/stores/audioStore';
import { usePermissionDialog } from './usePermissionDialog';

type Recording = {
    /** While it is true, render `RecordingControls` with `finishRecording` as its `onFinish`. */
    isRecording: boolean;
    startRecording: () => void;
    finishRecording: (uri: string | null) => void;
};

function releaseMicrophone(recorderId: string): void {
    if (useAudioStore.getState().recorderId === recorderId) {
        useAudioStore.setState({ recorderId: null });
    }
}

export function useRecording(onRecorded: (uri: string) => void): Recording {
    const { audio, dialogs } = useDeviceServices();
    const recorderId = useId();
    const isRecording = useAudioStore((state) => state.recorderId === recorderId);
    const explainDenial = usePermissionDialog(
        'Microphone access is off',
        'To record, let Shortroll use the microphone in Settings.',
    );

    useEffect(() => () => releaseMicrophone(recorderId), [recorderId]);

    async function startRecording(): Promise<void> {
        if (!(await audio.requestMicrophonePermission())) {
            explainDenial();
        } else if (useAudioStore.getState().recorderId === null) {
            useAudioStore.setState({ recorderId, playerId: null });
        }
    }

    function finishRecording(uri: string | null): void {
        releaseMicrophone(recorderId);
        if (uri === null) {
            dialogs.showMessage('Nothing was recorded', 'Please try again.');
        } else {
            onRecorded(uri);
        }
    }

    return { isRecording, startRecording, finishRecording };
}
