import { useMutation } from '@tanstack/react-query';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { signOut } from '@/sync/session';

export function useSignOut(): { requestSignOut: () => void; isSigningOut: boolean } {
    const services = useDeviceServices();
    const mutation = useMutation({ mutationFn: () => signOut(services) });
    return { requestSignOut: mutation.mutate, isSigningOut: mutation.isPending };
}
