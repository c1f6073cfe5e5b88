import type {
    FeedPage,
    FeedProgress,
    FeedStatus,
    FeedStatusRequest,
    FirstFeedPage,
} from '@shortroll/contracts/feed';
import { sendRequest } from './client';

export function getFirstFeedPage(): Promise<FirstFeedPage> {
    return sendRequest('GET', '/feed');
}

export function getFeedPage(pageToken: string): Promise<FeedPage> {
    return sendRequest('GET', '/feed', { params: { pageToken } });
}

export function getFeedStatus(request: FeedStatusRequest): Promise<FeedStatus> {
    return sendRequest('POST', '/feed/status', { data: request });
}

export function reportPostsSeen(postIds: string[]): Promise<FeedProgress> {
    return sendRequest('POST', '/feed/seen', { data: { postIds } });
}

export function reportAllPostsSeen(throughCreatedAt: string): Promise<FeedProgress> {
    return sendRequest('POST', '/feed/seen-all', { data: { throughCreatedAt } });
}
