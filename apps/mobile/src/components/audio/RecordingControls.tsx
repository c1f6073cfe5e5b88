import { MAX_AUDIO_DURATION_SECONDS } from '@shortroll/contracts/media';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import type { RecorderHandle, RecorderProps } from '@/services/types';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';

/** Records while it is mounted, and shows the elapsed time and a stop button. */
export function RecordingControls({ onFinish }: Pick<RecorderProps, 'onFinish'>): ReactNode {
    const { Recorder } = useDeviceServices().audio;
    const recorderRef = useRef<RecorderHandle>(null);
    const [elapsedSeconds, setElapsedSeconds] = useState(0);

    useEffect(() => {
        const timer = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
        return () => clearInterval(timer);
    }, []);

    return (
        <>
            <Recorder
                ref={recorderRef}
                maxDurationSeconds={MAX_AUDIO_DURATION_SECONDS}
                onFinish={onFinish}
            />
            <Typography role="timer" variant="monospace" color="danger">
                {Math.min(elapsedSeconds, MAX_AUDIO_DURATION_SECONDS)}/{MAX_AUDIO_DURATION_SECONDS}{' '}
                s
            </Typography>
            <IconButton
                icon="stop-circle"
                label="Stop recording"
                color="danger"
                size={32}
                onPress={() => recorderRef.current?.stopRecording()}
            />
        </>
    );
}
