import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProfileView } from '@/components/profile/ProfileView';

export default function UserProfileScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <ProfileView userId={id} />;
}
