INSERT INTO "listings_revision" ("value") VALUES (0);--> statement-breakpoint
CREATE FUNCTION raise_listings_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE listings_revision SET value = value + 1;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION stamp_listings_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision := (SELECT value FROM listings_revision);
  RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER raise_revision BEFORE INSERT OR UPDATE ON "properties"
  FOR EACH STATEMENT EXECUTE FUNCTION raise_listings_revision();--> statement-breakpoint
CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON "properties"
  FOR EACH ROW EXECUTE FUNCTION stamp_listings_revision();
