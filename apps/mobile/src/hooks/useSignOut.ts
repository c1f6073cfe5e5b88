import { useMutation } from '@tanstack/react-query';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useMessageQueueStore } from '@/stores/messageQueueStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';
import { signOut } from '@/sync/session';
import { useConfirmation } from './useConfirmation';

/** `requestSignOut` asks first if signing out would discard anything unsent. */
export function useSignOut(): { requestSignOut: () => void; isSigningOut: boolean } {
    const services = useDeviceServices();
    const { user } = useSession();
    const hasUnsentPosts = useUploadQueueStore((queue) => queue.posts.length > 0);
    const hasUnsentMessages = useMessageQueueStore((queue) => queue.messages.length > 0);
    const mutation = useMutation({ mutationFn: () => signOut(services, user.id) });
    const confirmSignOut = useConfirmation({
        title: 'Sign out and discard unsent items?',
        message: "Some of your posts or messages haven't been sent yet.",
        confirmLabel: 'Sign out',
        onConfirm: mutation.mutate,
    });

    return {
        requestSignOut: hasUnsentPosts || hasUnsentMessages ? confirmSignOut : mutation.mutate,
        isSigningOut: mutation.isPending,
    };
}
