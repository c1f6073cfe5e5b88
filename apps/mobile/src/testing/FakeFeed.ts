import { FEED_PAGE_SIZE } from '@shortroll/contracts/feed';
import { createPost } from './factories';

/** The feed routes of a FakeServer. Posts are ordered by id, and a page token is a post id. */
export class FakeFeed {
    posts = [];
    seenPostIds = new Set();
    followCounts = { followingCount: 1, pendingFollowCount: 0 };

    constructor(server) {
        Object.assign(server.routes, {
            'GET /feed': ({ params }) => this.getPage(params.pageToken),
            'POST /feed/status': ({ body }) => this.getStatus(body),
            'POST /feed/seen': ({ body }) => this.markPostsSeen(body.postIds),
            'POST /feed/seen-all': () => this.markPostsSeen(this.posts.map(({ id }) => id)),
        });
    }

    /** Returns the posts in feed order, in which their captions are "Post 1", "Post 2" and so on. */
    publishPosts(postCount, captionPrefix = 'Post') {
        for (let position = postCount; position > 0; position--) {
            this.posts = [createPost({ caption: `${captionPrefix} ${position}` }), ...this.posts];
        }
        return this.posts.slice(0, postCount);
    }

    deletePost(deletedPost) {
        this.posts = this.posts.filter((post) => post !== deletedPost);
    }

    markPostsSeen(postIds) {
        postIds.forEach((postId) => this.seenPostIds.add(postId));
        return this.getSummary();
    }

    listSeenPosts() {
        return this.posts.filter(({ id }) => this.seenPostIds.has(id));
    }

    listUnseenPosts() {
        return this.posts.filter(({ id }) => !this.seenPostIds.has(id));
    }

    getSummary() {
        const [cursorPost] = this.listSeenPosts();
        return {
            ...this.followCounts,
            unseenCount: this.listUnseenPosts().length,
            cursor: cursorPost
                ? { lastSeenPostAt: cursorPost.createdAt, lastSeenPostId: cursorPost.id }
                : null,
            recentlySeenPosts: this.listSeenPosts().slice(0, 9),
        };
    }

    getPage(pageToken) {
        const posts = this.listUnseenPosts().filter(({ id }) => !pageToken || id < pageToken);
        return {
            posts: posts.slice(0, FEED_PAGE_SIZE),
            nextPageToken: posts.length > FEED_PAGE_SIZE ? posts[FEED_PAGE_SIZE - 1].id : null,
            summary: pageToken ? null : this.getSummary(),
        };
    }

    getStatus({ postIds, nextPageToken }) {
        const newPosts = this.listUnseenPosts().filter(
            ({ id }) => !postIds.includes(id) && id >= (nextPageToken ?? ''),
        );
        return {
            summary: this.getSummary(),
            newPostCount: newPosts.length,
            removedPostIds: postIds.filter((postId) => !this.posts.some(({ id }) => id === postId)),
        };
    }
}
