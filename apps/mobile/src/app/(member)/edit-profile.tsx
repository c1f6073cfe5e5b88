import type { ReactNode } from 'react';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export default function EditProfileScreen(): ReactNode {
    return (
        <ScrollScreen>
            <ProfileForm mode="edit" />
        </ScrollScreen>
    );
}
