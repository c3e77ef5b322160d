-- Rules that keep rows typed at a database console sane.

-- Checked at commit, so that one transaction can renumber a collection.
ALTER TABLE problems ADD CONSTRAINT problems_number_is_unique_in_collection
  UNIQUE (collection_id, number) DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint

-- Versions come from one sequence, so a row that is deleted and typed again never repeats one.
CREATE SEQUENCE content_version AS integer;
--> statement-breakpoint

CREATE FUNCTION set_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' OR NEW IS DISTINCT FROM OLD THEN
    NEW.version := nextval('content_version');
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint

CREATE FUNCTION count_problems() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.problem_count := (SELECT count(*) FROM problems WHERE collection_id = NEW.id);
  RETURN NEW;
END $$;
--> statement-breakpoint

-- Triggers fire in name order: the count is right before the version looks for a change.
CREATE TRIGGER count_problems BEFORE INSERT OR UPDATE ON collections
  FOR EACH ROW EXECUTE FUNCTION count_problems();
--> statement-breakpoint
CREATE TRIGGER set_version BEFORE INSERT OR UPDATE ON collections
  FOR EACH ROW EXECUTE FUNCTION set_version();
--> statement-breakpoint
CREATE TRIGGER set_version BEFORE INSERT OR UPDATE ON columns
  FOR EACH ROW EXECUTE FUNCTION set_version();
--> statement-breakpoint

-- An editor need only give collection_id, sfen and solution.
CREATE FUNCTION fill_problem() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.number IS NULL THEN
    SELECT coalesce(max(number), 0) + 1 INTO NEW.number
      FROM problems WHERE collection_id = NEW.collection_id;
  END IF;
  IF NEW.mate_length IS NULL THEN
    SELECT cardinality(NEW.solution) INTO NEW.mate_length
      FROM collections WHERE id = NEW.collection_id AND kind = 'tsume';
  END IF;
  NEW.instruction := coalesce(NEW.instruction, 'Mate in ' || NEW.mate_length, 'Find the best move');
  RETURN NEW;
END $$;
--> statement-breakpoint

CREATE TRIGGER fill_problem BEFORE INSERT ON problems
  FOR EACH ROW EXECUTE FUNCTION fill_problem();
--> statement-breakpoint

-- Touching a collection makes its own triggers recount it and give it a new version. This runs
-- once a statement, so a large load touches each collection once.
CREATE FUNCTION touch_collections() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  touched uuid[];
BEGIN
  CASE TG_OP
    WHEN 'INSERT' THEN touched := ARRAY(SELECT DISTINCT collection_id FROM new_rows);
    WHEN 'DELETE' THEN touched := ARRAY(SELECT DISTINCT collection_id FROM old_rows);
    WHEN 'TRUNCATE' THEN touched := ARRAY(SELECT id FROM collections);
    WHEN 'UPDATE' THEN touched := ARRAY(
      SELECT collection_id FROM (TABLE new_rows EXCEPT TABLE old_rows) AS arrived
      UNION
      SELECT collection_id FROM (TABLE old_rows EXCEPT TABLE new_rows) AS departed);
  END CASE;
  UPDATE collections SET version = version + 1 WHERE id = ANY (touched);
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER touch_collections_on_insert AFTER INSERT ON problems
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION touch_collections();
--> statement-breakpoint
CREATE TRIGGER touch_collections_on_update AFTER UPDATE ON problems
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION touch_collections();
--> statement-breakpoint
CREATE TRIGGER touch_collections_on_delete AFTER DELETE ON problems
  REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION touch_collections();
--> statement-breakpoint
CREATE TRIGGER touch_collections_on_truncate AFTER TRUNCATE ON problems
  FOR EACH STATEMENT EXECUTE FUNCTION touch_collections();
