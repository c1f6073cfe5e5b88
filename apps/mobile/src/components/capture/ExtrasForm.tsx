import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_ALT_TEXT_LENGTH } from '@shortroll/contracts/posts';
import { postTextSchema } from '@shortroll/contracts/publishing';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/hooks/useTheme';
import { useAudioStore } from '@/stores/audioStore';
import { type DraftPhoto, resetDraft, updateDraft, useDraftStore } from '@/stores/draftStore';
import { enqueueDraft } from '@/sync/draft';
import { CAPTION_FIELD_PROPS } from '../post/CaptionForm';
import { Button } from '../ui/Button';
import { FormError } from '../ui/FormError';
import { RowGroup } from '../ui/RowGroup';
import { TextField } from '../ui/TextField';
import { Typography } from '../ui/Typography';
import { AudioRow } from './AudioRow';
import { FilteredPhoto } from './FilteredPhoto';
import { LocationRow } from './LocationRow';

export function ExtrasForm({ photo }: { photo: DraftPhoto }): ReactNode {
    const { tw } = useTheme();
    const { files } = useDeviceServices();
    const { user } = useSession();
    const draft = useDraftStore();
    const isRecording = useAudioStore((state) => state.recorderId !== null);
    const { control, handleSubmit, subscribe } = useForm({
        resolver: zodResolver(postTextSchema),
        defaultValues: { caption: draft.caption, altText: draft.altText },
    });
    const publication = useMutation({
        mutationFn: () => enqueueDraft(files, draft, photo),
        onSuccess: () => {
            router.dismissTo('/profile');
            resetDraft();
        },
    });

    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values }) => updateDraft(values),
            }),
        [subscribe],
    );

    return (
        <>
            <View style={tw`h-32`}>
                <FilteredPhoto
                    image={photo.image}
                    filterId={draft.filterId}
                    filterIntensity={draft.filterIntensity}
                />
            </View>
            <TextField {...CAPTION_FIELD_PROPS} control={control} name="caption" />
            <TextField
                control={control}
                name="altText"
                label="Alt text"
                placeholder="Describe it for screen readers"
                invalidText={`Alt text can be up to ${MAX_ALT_TEXT_LENGTH.toLocaleString()} characters.`}
                returnKeyType="done"
            />
            <RowGroup>
                <AudioRow
                    icon="musical-notes-outline"
                    label="Ambient sound"
                    description="What the place sounds like"
                    uri={draft.ambientAudioUri}
                    onChange={(ambientAudioUri) => updateDraft({ ambientAudioUri })}
                />
                <AudioRow
                    icon="mic-outline"
                    label="Voice note"
                    description="The story, in 30 seconds"
                    uri={draft.voiceNoteUri}
                    onChange={(voiceNoteUri) => updateDraft({ voiceNoteUri })}
                />
                <LocationRow photo={photo} />
            </RowGroup>
            <FormError error={publication.error} />
            <View style={tw`mt-auto gap-2`}>
                <Typography variant="caption" color="secondaryText" style={tw`text-center`}>
                    {user.isPrivate
                        ? 'Only your followers will see this.'
                        : 'Your account is public, so anyone can see this.'}
                </Typography>
                <Button
                    label="Publish"
                    isLoading={publication.isPending}
                    isDisabled={isRecording || draft.isLocating}
                    onPress={handleSubmit(() => publication.mutate())}
                />
            </View>
        </>
    );
}
