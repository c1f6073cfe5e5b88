-- Counters that reads would otherwise compute per request. Triggers also fire on cascading deletes.
-- A migration that rebuilds one of these tables must create its triggers again.
CREATE TRIGGER likes_insert AFTER INSERT ON likes BEGIN
	UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
END;
--> statement-breakpoint
CREATE TRIGGER likes_delete AFTER DELETE ON likes BEGIN
	UPDATE posts SET like_count = like_count - 1 WHERE id = OLD.post_id;
END;
--> statement-breakpoint
CREATE TRIGGER follows_insert AFTER INSERT ON follows WHEN NEW.state = 'accepted' BEGIN
	UPDATE actors SET
		local_following_count = actors.local_following_count + (NOT followee.is_remote),
		remote_following_count = actors.remote_following_count + followee.is_remote
	FROM actors AS followee
	WHERE actors.id = NEW.follower_id AND followee.id = NEW.followee_id;
END;
--> statement-breakpoint
CREATE TRIGGER follows_accept AFTER UPDATE OF state ON follows WHEN OLD.state = 'pending' AND NEW.state = 'accepted' BEGIN
	UPDATE actors SET
		local_following_count = actors.local_following_count + (NOT followee.is_remote),
		remote_following_count = actors.remote_following_count + followee.is_remote
	FROM actors AS followee
	WHERE actors.id = NEW.follower_id AND followee.id = NEW.followee_id;
END;
--> statement-breakpoint
CREATE TRIGGER follows_delete AFTER DELETE ON follows WHEN OLD.state = 'accepted' BEGIN
	UPDATE actors SET
		local_following_count = actors.local_following_count - (NOT followee.is_remote),
		remote_following_count = actors.remote_following_count - followee.is_remote
	FROM actors AS followee
	WHERE actors.id = OLD.follower_id AND followee.id = OLD.followee_id;
END;
--> statement-breakpoint
-- follows_delete reads the followee, which a cascading delete would have removed already.
CREATE TRIGGER actors_delete BEFORE DELETE ON actors BEGIN
	DELETE FROM follows WHERE followee_id = OLD.id;
END;
