import type { ReactNode } from 'react';
import { useRecording } from '@/hooks/useRecording';
import { useAudioStore } from '@/stores/audioStore';
import { RecordedClip } from '../audio/RecordedClip';
import { RecordingControls } from '../audio/RecordingControls';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

type AudioRowProps = {
    icon: IconName;
    label: string;
    description: string;
    uri: string | null;
    onChange: (uri: string | null) => void;
};

export function AudioRow({ icon, label, description, uri, onChange }: AudioRowProps): ReactNode {
    const { isRecording, startRecording, finishRecording } = useRecording(onChange);
    const isMicrophoneBusy = useAudioStore((state) => state.recorderId !== null);
    const isEmpty = uri === null && !isRecording;

    return (
        <Row icon={icon} label={label} description={isEmpty ? description : undefined}>
            {isEmpty && (
                <IconButton
                    icon="radio-button-on"
                    label={`Record ${label.toLowerCase()}`}
                    color="accent"
                    size={30}
                    isDisabled={isMicrophoneBusy}
                    onPress={startRecording}
                />
            )}
            {isRecording && <RecordingControls onFinish={finishRecording} />}
            {uri !== null && <RecordedClip uri={uri} onDiscard={() => onChange(null)} />}
        </Row>
    );
}
