-- Up Migration

-- The id of a release, a master or an artist. The scope of a page is its number.
ALTER TABLE cache_entries RENAME release_id TO resource_id;

ALTER TABLE cache_entries
  DROP CONSTRAINT cache_entries_entry_type_check,
  ADD CHECK (entry_type IN ('detail', 'lowestPrice', 'suggestions', 'master', 'versionPage', 'artistReleasePage'));
