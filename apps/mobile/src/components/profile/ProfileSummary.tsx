import type { Profile } from '@shortroll/contracts/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { ProfileActions } from './ProfileActions';

type ProfileCountProps = { count: number; label: string; onPress?: () => void };

function ProfileCount({ count, label, onPress }: ProfileCountProps): ReactNode {
    const { tw } = useTheme();
    const content = (
        <View accessible style={tw`min-w-22 items-center`}>
            <Typography variant="headline">{count.toLocaleString()}</Typography>
            <Typography variant="caption" color="secondaryText">
                {label}
            </Typography>
        </View>
    );
    return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

type ProfileSummaryProps = { profile: Profile; isOwnProfile: boolean };

export function ProfileSummary({ profile, isOwnProfile }: ProfileSummaryProps): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`items-center gap-3 px-4 pb-4 pt-2`}>
            <Avatar avatarKey={profile.avatarKey} size={92} />
            <View style={tw`max-w-full gap-1`}>
                <Typography role="heading" variant="title" style={tw`text-center`}>
                    {profile.displayName}
                </Typography>
                {profile.bio !== '' && (
                    <Typography color="secondaryText" style={tw`text-center`}>
                        {profile.bio}
                    </Typography>
                )}
            </View>
            {/* This server knows only part of a remote account's posts and follows. */}
            {!profile.isRemote && (
                <View style={tw`flex-row flex-wrap justify-center gap-1`}>
                    <ProfileCount count={profile.postCount} label="Photos" />
                    <ProfileCount
                        count={profile.followerCount}
                        label="Followers"
                        onPress={isOwnProfile ? () => router.push('/followers') : undefined}
                    />
                    <ProfileCount
                        count={profile.followingCount}
                        label="Following"
                        onPress={isOwnProfile ? () => router.push('/following') : undefined}
                    />
                </View>
            )}
            <View style={tw`flex-row flex-wrap justify-center gap-2`}>
                {isOwnProfile ? (
                    <Button
                        label="Edit profile"
                        variant="secondary"
                        onPress={() => router.push('/edit-profile')}
                        style={tw`min-w-54`}
                    />
                ) : (
                    <ProfileActions profile={profile} />
                )}
            </View>
        </View>
    );
}
