import { createAccountStore } from './accountStore';

type SeenState = {
    /** Seen on this device and not yet confirmed by the server. */
    queuedPostIds: string[];
    /** Seen since the last refresh, confirmed or not. */
    seenPostIds: string[];
    /** The server's latest count, which still includes `queuedPostIds`. */
    unseenCount: number;
};

export const useSeenStore = createAccountStore<SeenState>('seen', {
    queuedPostIds: [],
    seenPostIds: [],
    unseenCount: 0,
});

export function markPostsSeen(postIds: string[]): void {
    const { queuedPostIds, seenPostIds } = useSeenStore.getState();
    const newPostIds = postIds.filter((postId) => !seenPostIds.includes(postId));
    if (newPostIds.length > 0) {
        useSeenStore.setState({
            queuedPostIds: [...queuedPostIds, ...newPostIds],
            seenPostIds: [...seenPostIds, ...newPostIds],
        });
    }
}

export function confirmPostsSeen(postIds: string[], unseenCount: number): void {
    useSeenStore.setState(({ queuedPostIds }) => ({
        queuedPostIds: queuedPostIds.filter((postId) => !postIds.includes(postId)),
        unseenCount,
    }));
}
