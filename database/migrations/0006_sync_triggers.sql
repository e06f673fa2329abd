CREATE TRIGGER records_sync_insert AFTER INSERT ON records BEGIN
  INSERT INTO sync_queue (table_name, row_id) VALUES ('records', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER records_sync_update AFTER UPDATE OF updated_at ON records
WHEN new.updated_at != old.updated_at BEGIN
  DELETE FROM sync_queue WHERE table_name = 'records' AND row_id = new.id;
  INSERT INTO sync_queue (table_name, row_id) VALUES ('records', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER records_sync_delete AFTER DELETE ON records BEGIN
  DELETE FROM sync_queue WHERE table_name = 'records' AND row_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER corrections_sync_insert AFTER INSERT ON corrections BEGIN
  INSERT INTO sync_queue (table_name, row_id) VALUES ('corrections', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER corrections_sync_update AFTER UPDATE OF updated_at ON corrections
WHEN new.updated_at != old.updated_at BEGIN
  DELETE FROM sync_queue WHERE table_name = 'corrections' AND row_id = new.id;
  INSERT INTO sync_queue (table_name, row_id) VALUES ('corrections', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER corrections_sync_delete AFTER DELETE ON corrections BEGIN
  DELETE FROM sync_queue WHERE table_name = 'corrections' AND row_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER digs_sync_insert AFTER INSERT ON digs BEGIN
  INSERT INTO sync_queue (table_name, row_id) VALUES ('digs', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER digs_sync_update AFTER UPDATE OF updated_at ON digs
WHEN new.updated_at != old.updated_at BEGIN
  DELETE FROM sync_queue WHERE table_name = 'digs' AND row_id = new.id;
  INSERT INTO sync_queue (table_name, row_id) VALUES ('digs', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER digs_sync_delete AFTER DELETE ON digs BEGIN
  DELETE FROM sync_queue WHERE table_name = 'digs' AND row_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER dig_items_sync_insert AFTER INSERT ON dig_items BEGIN
  INSERT INTO sync_queue (table_name, row_id) VALUES ('digItems', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER dig_items_sync_update AFTER UPDATE OF updated_at ON dig_items
WHEN new.updated_at != old.updated_at BEGIN
  DELETE FROM sync_queue WHERE table_name = 'digItems' AND row_id = new.id;
  INSERT INTO sync_queue (table_name, row_id) VALUES ('digItems', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER dig_items_sync_delete AFTER DELETE ON dig_items BEGIN
  DELETE FROM sync_queue WHERE table_name = 'digItems' AND row_id = old.id;
END;
