/**
 * One query per JSON file of the export. Each takes `:actorId`, returns rows whose `sortKey`
 * exceeds `:afterKey`, and names every column, so a new column is never exported by accident.
 */
export const EXPORT_QUERIES = {
    'posts.json': `
        SELECT id AS sortKey, public_id AS id, created_at AS createdAt, status, visibility,
            caption, alt_text AS altText, image_key AS imageKey, filter_id AS filterId,
            filter_intensity AS filterIntensity, origin_verified AS originVerified,
            ambient_audio_key AS ambientAudioKey, voice_note_key AS voiceNoteKey
        FROM posts
        WHERE author_id = :actorId AND status <> 'deleted' AND sortKey > :afterKey`,
    'details.json': `
        SELECT post_id AS sortKey, public_id AS postId, camera_make AS cameraMake,
            camera_model AS cameraModel, exposure, taken_at AS takenAt, lat, lng,
            place_name AS placeName, weather_summary AS weatherSummary,
            temperature_c AS temperatureC
        FROM posts CROSS JOIN photo_details ON post_id = posts.id
        WHERE author_id = :actorId AND status <> 'deleted' AND sortKey > :afterKey`,
    'comments.json': `
        SELECT comments.id AS sortKey, posts.public_id AS postId,
            comments.created_at AS createdAt, text
        FROM comments CROSS JOIN posts ON posts.id = post_id
        WHERE comments.author_id = :actorId AND sortKey > :afterKey`,
    'likes.json': `
        SELECT post_id AS sortKey, public_id AS postId, likes.created_at AS createdAt
        FROM likes CROSS JOIN posts ON posts.id = post_id
        WHERE actor_id = :actorId AND sortKey > :afterKey`,
    'following.json': `
        SELECT followee_id AS sortKey, handle, state, follows.created_at AS createdAt
        FROM follows CROSS JOIN actors ON actors.id = followee_id
        WHERE follower_id = :actorId AND sortKey > :afterKey`,
    'followers.json': `
        SELECT follower_id AS sortKey, handle, state, follows.created_at AS createdAt
        FROM follows CROSS JOIN actors ON actors.id = follower_id
        WHERE followee_id = :actorId AND sortKey > :afterKey`,
    'messages.json': `
        SELECT messages.id AS sortKey, handle AS peerHandle, sent_at AS createdAt,
            iif(sender_id = member_id, 'sent', 'received') AS direction,
            kind, body, media_key AS mediaKey
        FROM conversation_members
        CROSS JOIN actors ON actors.id = peer_id AND status = 'active'
        CROSS JOIN messages USING (conversation_id)
        WHERE member_id = :actorId AND sortKey > :afterKey`,
    'blocks.json': `
        SELECT blocked_id AS sortKey, handle
        FROM blocks CROSS JOIN actors ON actors.id = blocked_id
        WHERE blocker_id = :actorId AND sortKey > :afterKey`,
};

/** The member's uploads, and the media of the messages in `messages.json`. */
export const EXPORT_MEDIA_QUERY = `
    SELECT key, content_type AS contentType FROM media WHERE owner_id = :actorId
    UNION
    SELECT key, content_type
    FROM conversation_members
    CROSS JOIN actors ON actors.id = peer_id AND status = 'active'
    CROSS JOIN media ON attachment_type = 'conversation' AND attachment_id = conversation_id
    WHERE member_id = :actorId`;
