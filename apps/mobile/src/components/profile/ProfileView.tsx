import type { Profile } from '@shortroll/contracts/users';
import { useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { listUserPosts } from '@/api/posts';
import { getProfile } from '@/api/users';
import { useSession } from '@/contexts/SessionContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getPhotoLabel } from '@/lib/formatting';
import { queryClient } from '@/lib/queryClient';
import { PostThumbnail } from '../post/PostThumbnail';
import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';
import { StatusView, type StatusViewProps } from '../ui/StatusView';
import { BlockMenuButton } from './BlockMenuButton';
import { ProfileSummary } from './ProfileSummary';

function getEmptyGridStatus(profile: Profile, isOwnProfile: boolean): StatusViewProps {
    if (isOwnProfile) {
        const action = { label: 'Share a photo', onPress: () => router.navigate('/capture') };
        return { icon: 'images-outline', title: 'No photos yet', action };
    }
    if (profile.isPrivate && profile.followState !== 'accepted') {
        const message = 'Their photos appear here once they accept you as a follower.';
        return { icon: 'lock-closed-outline', title: 'This account is private', message };
    }
    if (profile.isRemote) {
        const message = 'Photos they share while you follow them appear here and in your feed.';
        return { icon: 'globe-outline', title: 'This account is on another server', message };
    }
    if (profile.postCount > 0) {
        const message = 'Follow them to see their photos.';
        return { icon: 'lock-closed-outline', title: 'Shared with followers', message };
    }
    return { icon: 'images-outline', title: 'No photos yet' };
}

export function ProfileView({ userId }: { userId: string }): ReactNode {
    const isOwnProfile = useSession().user.id === userId;
    const profileQuery = useQuery({
        queryKey: ['users', userId],
        queryFn: () => getProfile(userId),
    });
    const postsQuery = usePagedQuery(
        ['users', userId, 'posts'],
        (pageToken) => listUserPosts(userId, pageToken),
        (page) => page.posts,
    );

    return (
        <QueryView query={profileQuery}>
            {(profile) => (
                <>
                    {!isOwnProfile && (
                        <Stack.Screen
                            options={{
                                title: `@${profile.handle}`,
                                headerRight: () => <BlockMenuButton user={profile} />,
                            }}
                        />
                    )}
                    <PagedList
                        query={postsQuery}
                        numColumns={3}
                        ListHeaderComponent={
                            <ProfileSummary profile={profile} isOwnProfile={isOwnProfile} />
                        }
                        renderItem={(post) => (
                            <PostThumbnail post={post} label={getPhotoLabel(post)} />
                        )}
                        emptyView={<StatusView {...getEmptyGridStatus(profile, isOwnProfile)} />}
                        onRefresh={() =>
                            queryClient.invalidateQueries({ queryKey: ['users', userId] })
                        }
                    />
                </>
            )}
        </QueryView>
    );
}
