import type { ReactNode } from 'react';
import { UploadQueueView } from '@/components/capture/UploadQueueView';
import { ProfileView } from '@/components/profile/ProfileView';
import { useSession } from '@/contexts/SessionContext';

export default function OwnProfileScreen(): ReactNode {
    const { user } = useSession();
    return (
        <>
            <UploadQueueView maxPostCount={4} />
            <ProfileView userId={user.id} />
        </>
    );
}
