-- Counters that reads would otherwise compute per request.
-- A migration that rebuilds one of these tables must create its triggers again.
CREATE TRIGGER likes_insert AFTER INSERT ON likes BEGIN
	UPDATE posts SET
		local_like_count = posts.local_like_count + (NOT counted.is_remote),
		remote_like_count = posts.remote_like_count + counted.is_remote
	FROM actors AS counted
	WHERE posts.id = NEW.post_id AND counted.id = NEW.actor_id;
END;
--> statement-breakpoint
CREATE TRIGGER likes_delete AFTER DELETE ON likes BEGIN
	UPDATE posts SET
		local_like_count = posts.local_like_count - (NOT counted.is_remote),
		remote_like_count = posts.remote_like_count - counted.is_remote
	FROM actors AS counted
	WHERE posts.id = OLD.post_id AND counted.id = OLD.actor_id;
END;
--> statement-breakpoint
CREATE TRIGGER comments_insert AFTER INSERT ON comments BEGIN
	UPDATE posts SET
		local_comment_count = posts.local_comment_count + (NOT counted.is_remote),
		remote_comment_count = posts.remote_comment_count + counted.is_remote
	FROM actors AS counted
	WHERE posts.id = NEW.post_id AND counted.id = NEW.author_id;
END;
--> statement-breakpoint
CREATE TRIGGER comments_delete AFTER DELETE ON comments BEGIN
	UPDATE posts SET
		local_comment_count = posts.local_comment_count - (NOT counted.is_remote),
		remote_comment_count = posts.remote_comment_count - counted.is_remote
	FROM actors AS counted
	WHERE posts.id = OLD.post_id AND counted.id = OLD.author_id;
END;
--> statement-breakpoint
CREATE TRIGGER follows_insert AFTER INSERT ON follows WHEN NEW.state = 'accepted' BEGIN
	UPDATE actors SET
		local_following_count = actors.local_following_count + (NOT counted.is_remote),
		remote_following_count = actors.remote_following_count + counted.is_remote
	FROM actors AS counted
	WHERE actors.id = NEW.follower_id AND counted.id = NEW.followee_id;
END;
--> statement-breakpoint
CREATE TRIGGER follows_accept AFTER UPDATE OF state ON follows WHEN OLD.state = 'pending' AND NEW.state = 'accepted' BEGIN
	UPDATE actors SET
		local_following_count = actors.local_following_count + (NOT counted.is_remote),
		remote_following_count = actors.remote_following_count + counted.is_remote
	FROM actors AS counted
	WHERE actors.id = NEW.follower_id AND counted.id = NEW.followee_id;
END;
--> statement-breakpoint
CREATE TRIGGER follows_delete AFTER DELETE ON follows WHEN OLD.state = 'accepted' BEGIN
	UPDATE actors SET
		local_following_count = actors.local_following_count - (NOT counted.is_remote),
		remote_following_count = actors.remote_following_count - counted.is_remote
	FROM actors AS counted
	WHERE actors.id = OLD.follower_id AND counted.id = OLD.followee_id;
END;
--> statement-breakpoint
-- The delete triggers read the actor, which a cascading delete would have removed already.
CREATE TRIGGER actors_delete BEFORE DELETE ON actors BEGIN
	DELETE FROM likes WHERE actor_id = OLD.id;
	DELETE FROM comments WHERE author_id = OLD.id;
	DELETE FROM follows WHERE followee_id = OLD.id;
END;
