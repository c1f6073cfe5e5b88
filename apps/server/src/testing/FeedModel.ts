import { DAY_MS } from '../clock.ts';

/** Reference implementation of one viewer's feed, on plain arrays and sets. */
export class FeedModel {
    posts = [];
    followedAuthors = new Set();
    blockedAuthors = new Set();
    deliveredPosts = new Set();
    seenPosts = new Set();

    publishPost(post) {
        this.posts.push(post);
        this.posts.sort(
            (left, right) => right.createdAt - left.createdAt || (right.id > left.id ? 1 : -1),
        );
        if (this.followedAuthors.has(post.author)) {
            this.deliveredPosts.add(post);
        }
    }

    followAuthor(author, now) {
        if (this.followedAuthors.has(author) || this.blockedAuthors.has(author)) {
            return;
        }
        this.followedAuthors.add(author);
        const authorPosts = this.posts.filter((post) => post.author === author && !post.isDeleted);
        const recentPostCount = authorPosts.filter(
            (post) => post.createdAt >= now - 7 * DAY_MS,
        ).length;
        const backfillCount = Math.min(Math.max(recentPostCount, 1), 50);
        authorPosts.slice(0, backfillCount).forEach((post) => this.deliveredPosts.add(post));
    }

    unfollowAuthor(author) {
        this.followedAuthors.delete(author);
        this.posts
            .filter((post) => post.author === author)
            .forEach((post) => this.deliveredPosts.delete(post));
    }

    markPostsSeen(postIds) {
        this.posts
            .filter((post) => postIds.includes(post.id) && this.deliveredPosts.has(post))
            .forEach((post) => this.seenPosts.add(post));
    }

    listVisiblePosts() {
        return this.posts.filter(
            (post) => !post.isDeleted && !post.isHidden && this.followedAuthors.has(post.author),
        );
    }

    listUnseenPosts() {
        return this.listVisiblePosts().filter(
            (post) => this.deliveredPosts.has(post) && !this.seenPosts.has(post),
        );
    }

    getCursorPost() {
        return this.posts.find((post) => this.seenPosts.has(post));
    }
}
