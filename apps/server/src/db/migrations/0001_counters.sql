-- Counters that reads would otherwise compute per request. Triggers also fire on cascading deletes.
-- A migration that rebuilds one of these tables must create its triggers again.
CREATE TRIGGER likes_insert AFTER INSERT ON likes BEGIN
	UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
END;
--> statement-breakpoint
CREATE TRIGGER likes_delete AFTER DELETE ON likes BEGIN
	UPDATE posts SET like_count = like_count - 1 WHERE id = OLD.post_id;
END;
