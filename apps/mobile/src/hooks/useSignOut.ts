import { useMutation } from '@tanstack/react-query';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';
import { signOut } from '@/sync/session';

export function useSignOut(): { requestSignOut: () => void; isSigningOut: boolean } {
    const services = useDeviceServices();
    const mutation = useMutation({ mutationFn: () => signOut(services) });
    const hasUnsentPosts = useUploadQueueStore((queue) => queue.posts.length > 0);

    function requestSignOut(): void {
        if (!hasUnsentPosts) {
            mutation.mutate();
            return;
        }
        services.dialogs.showOptions({
            title: 'Sign out and discard unsent items?',
            message: "Some of your posts or messages haven't been sent yet.",
            options: [{ label: 'Sign out', isDestructive: true, onSelect: mutation.mutate }],
        });
    }

    return { requestSignOut, isSigningOut: mutation.isPending };
}
