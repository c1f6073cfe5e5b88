import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_CAPTION_LENGTH, type Post } from '@shortroll/contracts/posts';
import { captionUpdateSchema } from '@shortroll/contracts/publishing';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { updateCaption } from '@/api/posts';
import { useFormDismissal } from '@/hooks/useFormDismissal';
import { queryClient } from '@/lib/queryClient';
import { Button } from '../ui/Button';
import { FormError } from '../ui/FormError';
import { TextField } from '../ui/TextField';

export const CAPTION_FIELD_PROPS = {
    label: 'Caption',
    placeholder: 'Say something about it',
    invalidText: `Captions can be up to ${MAX_CAPTION_LENGTH.toLocaleString()} characters.`,
    multiline: true,
};

export function CaptionForm({ post }: { post: Post }): ReactNode {
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(captionUpdateSchema),
        defaultValues: { caption: post.caption },
    });
    const { isDirty } = useFormState({ control });
    const update = useMutation({
        mutationFn: (caption: string) => updateCaption(post.id, caption),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: ['posts', post.id] }),
    });

    useFormDismissal({ isDirty, isSaved: update.isSuccess });

    return (
        <>
            <TextField {...CAPTION_FIELD_PROPS} control={control} name="caption" autoFocus />
            <FormError error={update.error} />
            <Button
                label="Save"
                isLoading={update.isPending}
                onPress={handleSubmit(({ caption }) => update.mutate(caption))}
            />
        </>
    );
}
