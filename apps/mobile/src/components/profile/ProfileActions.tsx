import type { Profile } from '@shortroll/contracts/users';
import type { ReactNode } from 'react';
import { useFollowToggle } from '@/hooks/useFollowToggle';
import { useTheme } from '@/hooks/useTheme';
import { Button } from '../ui/Button';

const FOLLOW_LABELS = { pending: 'Requested', accepted: 'Unfollow' };

/** The buttons on another account's profile. */
export function ProfileActions({ profile }: { profile: Profile }): ReactNode {
    const { tw } = useTheme();
    const { followState, toggleFollow } = useFollowToggle(profile);
    return (
        <Button
            label={followState ? FOLLOW_LABELS[followState] : 'Follow'}
            variant={followState ? 'secondary' : 'primary'}
            onPress={toggleFollow}
            style={tw`min-w-32`}
        />
    );
}
