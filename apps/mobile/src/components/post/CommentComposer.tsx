import { MAX_COMMENT_LENGTH } from '@shortroll/contracts/comments';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, type Ref, useState } from 'react';
import { createComment } from '@/api/comments';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { queryClient } from '@/lib/queryClient';
import { Composer, type ComposerInput } from '../ui/Composer';

type CommentComposerProps = { postId: string; inputRef: Ref<ComposerInput>; onSent: () => void };

export function CommentComposer({ postId, inputRef, onSent }: CommentComposerProps): ReactNode {
    const [text, setText] = useState('');
    const creation = useMutation({
        mutationFn: (sentText: string) => createComment(postId, sentText),
        onSuccess: (_comment, sentText) => {
            // Keeps whatever was typed while the request was pending.
            setText((currentText) => currentText.replace(sentText, ''));
            onSent();
            return queryClient.invalidateQueries({ queryKey: ['posts', postId] });
        },
        onError: useErrorDialog("Couldn't post your comment"),
    });

    return (
        <Composer
            placeholder="Add a comment"
            text={text}
            maxLength={MAX_COMMENT_LENGTH}
            isSending={creation.isPending}
            inputRef={inputRef}
            onChangeText={setText}
            onSend={() => creation.mutate(text)}
        />
    );
}
