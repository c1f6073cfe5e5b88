import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CameraPanel } from '@/components/capture/CameraPanel';
import { DraftBar } from '@/components/capture/DraftBar';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { type DraftPhoto, updateDraft, useDraftStore } from '@/stores/draftStore';
import { loadCameraPhoto, loadLibraryPhoto } from '@/sync/draft';

function openFilterStep(photo: DraftPhoto | null): void {
    if (photo) {
        updateDraft({ photo, location: null, isLocating: false });
        router.push('/compose/filter');
    }
}

export default function CaptureScreen(): ReactNode {
    const services = useDeviceServices();
    const { sessionId } = useSession();
    const hasDraft = useDraftStore((draft) => draft.photo !== null);

    const capture = useMutation({
        mutationFn: async (pendingUri: Promise<string>) =>
            loadCameraPhoto(services, await pendingUri, sessionId),
        onSuccess: openFilterStep,
        onError: () => services.dialogs.showMessage("Couldn't take the photo", 'Please try again.'),
    });
    const selection = useMutation({
        mutationFn: async () => {
            const uri = await services.photoLibrary.pickPhoto();
            return uri === null ? null : loadLibraryPhoto(services, uri);
        },
        onSuccess: openFilterStep,
        onError: () =>
            services.dialogs.showMessage(
                "Couldn't open that photo",
                "It's damaged, or in a format that this device can't read.",
            ),
    });

    return (
        <>
            {hasDraft && <DraftBar />}
            <CameraPanel
                isBusy={capture.isPending || selection.isPending}
                onCapture={capture.mutate}
                onLibraryPress={selection.mutate}
            />
        </>
    );
}
