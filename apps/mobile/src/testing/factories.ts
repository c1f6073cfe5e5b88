let sequenceNumber = 0;

/** Ids increase, like the server's UUIDv7 ids. */
export function createId() {
    return `00000000-0000-7000-8000-${String(++sequenceNumber).padStart(12, '0')}`;
}

export function createMediaKey() {
    return createId().replaceAll('-', '');
}

export function createAuthor(handle = 'author') {
    return { id: createId(), handle, displayName: handle, avatarKey: null, isRemote: false };
}

export function createSession(userFields = {}) {
    const user = {
        ...createAuthor('viewer'),
        bio: '',
        isPrivate: true,
        federationEnabled: false,
        role: 'member',
        isSuspended: false,
        ...userFields,
    };
    return { token: `token-${user.id}`, sessionId: createId(), user };
}

export function createPost(fields = {}) {
    return {
        id: createId(),
        author: createAuthor(),
        createdAt: new Date(2027, 2, 1, 14, 5).toISOString(),
        caption: '',
        altText: null,
        imageKey: createMediaKey(),
        width: 400,
        height: 300,
        thumbhash: 'AAAA',
        filterId: null,
        filterIntensity: 100,
        originVerified: false,
        ambientAudioKey: null,
        voiceNoteKey: null,
        visibility: 'followers',
        remoteInfo: null,
        likeCount: 0,
        commentCount: 0,
        isLiked: false,
        isHidden: false,
        ...fields,
    };
}
