import type { Notification } from '@shortroll/contracts/notifications';

/** The text that follows the actor's name. */
export function describeNotification({ kind, commentText }: Notification): string {
    switch (kind) {
        case 'follow':
            return 'started following you';
        case 'request':
            return 'wants to follow you';
        case 'like':
            return 'liked your photo';
        case 'comment':
            return `commented: ${commentText}`;
    }
}

export function getTargetRoute({
    kind,
    post,
    actor,
}: Notification): '/notifications' | `/posts/${string}` | `/users/${string}` {
    if (kind === 'request') {
        return '/notifications';
    }
    return post ? `/posts/${post.id}` : `/users/${actor.id}`;
}
