import { MAX_UNREAD_COUNT } from '@shortroll/contracts/common';
import { MAX_FEED_COUNT } from '@shortroll/contracts/feed';
import type { Message } from '@shortroll/contracts/messages';
import type { Post } from '@shortroll/contracts/posts';
import type { Author } from '@shortroll/contracts/users';
import { differenceInMinutes, format, isThisYear, isToday, isYesterday } from 'date-fns';

/** "1 photo", "2 photos". */
export function formatQuantity(count: number, noun: string): string {
    return `${formatCappedCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** The server stops counting at MAX_FEED_COUNT. */
export function formatCappedCount(count: number): string {
    return count >= MAX_FEED_COUNT ? `${MAX_FEED_COUNT - 1}+` : String(count);
}

/** Undefined when there is nothing unread. */
export function formatBadge(unreadCount = 0): string | undefined {
    if (unreadCount === 0) {
        return undefined;
    }
    return unreadCount >= MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT - 1}+` : String(unreadCount);
}

/** "2:05 PM", "Yesterday, 6:40 PM", "Jan 3, 9:15 AM". */
export function formatDateTime(timestamp: string): string {
    if (isToday(timestamp)) {
        return format(timestamp, 'p');
    }
    if (isYesterday(timestamp)) {
        return format(timestamp, "'Yesterday', p");
    }
    return format(timestamp, isThisYear(timestamp) ? 'MMM d, p' : 'PP, p');
}

/** "2:05 PM" today, otherwise "Jan 3". */
export function formatShortTime(timestamp: string): string {
    return format(timestamp, isToday(timestamp) ? 'p' : 'MMM d');
}

/** "12 minutes ago" within the last hour, otherwise as `formatDateTime`. */
export function formatRecentTime(timestamp: string): string {
    const ageInMinutes = differenceInMinutes(Date.now(), timestamp);
    if (ageInMinutes < 1) {
        return 'Just now';
    }
    return ageInMinutes < 60
        ? `${formatQuantity(ageInMinutes, 'minute')} ago`
        : formatDateTime(timestamp);
}

/** Includes a remote account's address, because its display name can imitate a member's. */
export function formatByline(timestamp: string, { isRemote, handle }: Author): string {
    return formatRecentTime(timestamp) + (isRemote ? ` · @${handle}` : '');
}

/** The screen reader's description of a post's photo. */
export function getPhotoLabel(post: Post): string {
    return post.altText ?? `Photo by ${post.author.displayName}`;
}

export function describeMessage({ kind, body }: Message): string {
    return body ?? (kind === 'photo' ? 'Photo' : 'Voice message');
}
