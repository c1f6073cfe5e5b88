import type { Post } from '@shortroll/contracts/posts';
import type { ReactNode } from 'react';
import { MediaAudioButton } from '../audio/AudioButton';

export function PostAudioButtons({ post }: { post: Post }): ReactNode {
    return (
        <>
            {post.ambientAudioKey && (
                <MediaAudioButton label="Sound" mediaKey={post.ambientAudioKey} />
            )}
            {post.voiceNoteKey && (
                <MediaAudioButton label="Voice note" mediaKey={post.voiceNoteKey} />
            )}
        </>
    );
}
