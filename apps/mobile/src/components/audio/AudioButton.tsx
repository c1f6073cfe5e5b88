import type { ReactNode } from 'react';
import { getMediaSource } from '@/api/media';
import { useSession } from '@/contexts/SessionContext';
import { useAudioPlayback } from '@/hooks/useAudioPlayback';
import type { AudioSource } from '@/services/types';
import { ChipButton } from '../ui/Chip';

export function AudioButton({ label, source }: { label: string; source: AudioSource }): ReactNode {
    const { isPlaying, togglePlayback } = useAudioPlayback(source);
    return (
        <ChipButton
            icon={isPlaying ? 'stop' : 'play'}
            label={label}
            accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'} ${label.toLowerCase()}`}
            onPress={togglePlayback}
        />
    );
}

export function MediaAudioButton({
    label,
    mediaKey,
}: {
    label: string;
    mediaKey: string;
}): ReactNode {
    const { token } = useSession();
    return <AudioButton label={label} source={getMediaSource(token, mediaKey, 'full')} />;
}
