import type { ReactNode } from 'react';
import { ProfileView } from '@/components/profile/ProfileView';
import { useSession } from '@/contexts/SessionContext';

export default function OwnProfileScreen(): ReactNode {
    return <ProfileView userId={useSession().user.id} />;
}
