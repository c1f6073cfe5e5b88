import { zodResolver } from '@hookform/resolvers/zod';
import { captionUpdateSchema } from '@shortroll/contracts/publishing';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { uploadFile } from '@/api/media';
import { publishPost } from '@/api/posts';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StatusView } from '@/components/ui/StatusView';
import { TextField } from '@/components/ui/TextField';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { createClientId } from '@/lib/clientId';
import { queryClient } from '@/lib/queryClient';

const MAX_PHOTO_SIZE = { width: 1440, height: 1920 };

export default function CaptureScreen(): ReactNode {
    const { photoLibrary, files } = useDeviceServices();
    const { control, handleSubmit, reset } = useForm({
        resolver: zodResolver(captionUpdateSchema),
        defaultValues: { caption: '' },
    });
    const selection = useMutation({
        mutationFn: async () => {
            const uri = await photoLibrary.pickPhoto();
            return uri === null
                ? null
                : {
                      clientId: createClientId(),
                      ...(await photoLibrary.convertToJpeg(uri, MAX_PHOTO_SIZE)),
                  };
        },
        onError: useErrorDialog("Couldn't open that photo"),
    });
    const publication = useMutation({
        mutationFn: async ({
            uri,
            clientId,
            caption,
        }: {
            uri: string;
            clientId: string;
            caption: string;
        }) => publishPost({ clientId, caption, imageKey: (await uploadFile(files, uri)).key }),
        onSuccess: () => {
            selection.reset();
            reset();
            void queryClient.invalidateQueries({ queryKey: ['users'] });
            router.navigate('/profile');
        },
    });
    const photo = selection.data;

    if (!photo) {
        return (
            <StatusView
                icon="images-outline"
                title="Share a photo"
                action={{ label: 'Choose from library', onPress: selection.mutate }}
            />
        );
    }
    return (
        <ScrollScreen>
            <Image source={photo.uri} style={{ aspectRatio: photo.width / photo.height }} />
            <TextField
                control={control}
                name="caption"
                label="Caption"
                invalidText="Captions can be up to 2,200 characters."
                multiline
            />
            <FormError error={publication.error} />
            <Button
                label="Publish"
                isLoading={publication.isPending}
                onPress={handleSubmit(({ caption }) => publication.mutate({ ...photo, caption }))}
            />
        </ScrollScreen>
    );
}
