// The mirror's tables. An import builds them in the schema `mirror_import` and moves them to the schema `mirror`.
// No migration creates them, so an import does not depend on a backend having run.

// Readers lock `metadata` first, so the swap must too.
const SERVED_TABLES = ['metadata', 'releases', 'barcodes', 'masters']
export const LOADED_TABLES = ['releases', 'barcodes', 'versions']

// No row is ever updated, and an autovacuum worker's lock would delay the swap.
const NO_AUTOVACUUM = 'autovacuum_enabled = false'

export const DROP_STAGING_SQL = 'DROP SCHEMA IF EXISTS mirror_import CASCADE'

export const CREATE_STAGING_SQL = `
  CREATE SCHEMA mirror_import;
  CREATE TABLE mirror_import.metadata (
    dump_date date NOT NULL,
    release_count integer NOT NULL,
    dictionary bytea NOT NULL
  );
  CREATE TABLE mirror_import.releases (
    id integer NOT NULL,
    master_id integer,
    year smallint,
    body bytea NOT NULL
  ) WITH (${NO_AUTOVACUUM}, toast_tuple_target = 8160);
  ALTER TABLE mirror_import.releases ALTER body SET STORAGE EXTERNAL; -- already compressed
  CREATE TABLE mirror_import.barcodes (
    release_id integer NOT NULL,
    key text COLLATE "C" NOT NULL
  ) WITH (${NO_AUTOVACUUM});
  CREATE UNLOGGED TABLE mirror_import.versions ( -- the input of the masters table
    release_id integer NOT NULL,
    master_id integer NOT NULL,
    year smallint,
    pressing text -- JSON; null without a barcode
  ) WITH (${NO_AUTOVACUUM})`

export const INSERT_METADATA_SQL = 'INSERT INTO mirror_import.metadata VALUES ($1, $2, $3)'

// A master's versions are spread over the whole releases table, so a lookup reads one aggregated row instead.
export const INDEXING_STATEMENTS = [
  `CREATE TABLE mirror_import.masters WITH (${NO_AUTOVACUUM}) AS
    SELECT master_id AS id, count(*)::integer AS version_count, min(year) AS original_year,
      concat('[', string_agg(pressing, ','), ']') AS pressings
    FROM mirror_import.versions GROUP BY master_id`,
  'DROP TABLE mirror_import.versions',
  'ALTER TABLE mirror_import.masters ADD PRIMARY KEY (id) WITH (fillfactor = 100)',
  'ALTER TABLE mirror_import.releases ADD PRIMARY KEY (id) WITH (fillfactor = 100)',
  'CREATE INDEX ON mirror_import.releases (master_id, year, id) WITH (fillfactor = 100) WHERE master_id IS NOT NULL',
  'CREATE INDEX ON mirror_import.barcodes (key) WITH (fillfactor = 100)',
  'ANALYZE mirror_import.releases (id, master_id, year), mirror_import.barcodes, mirror_import.masters (id)'
]

export const READ_STAGING_SIZE_SQL = `
  SELECT sum(pg_total_relation_size(oid))::float8 AS "byteCount"
  FROM pg_class WHERE relnamespace = 'mirror_import'::regnamespace AND relkind = 'r'`

// One query string is one transaction. Tables move, and the schema keeps its identity: after a schema's renaming, a
// concurrent statement could resolve the old schema and then find no table in it.
export const SWAP_SQL = `
  SET LOCAL lock_timeout = '50ms';
  SET LOCAL synchronous_commit TO DEFAULT;
  CREATE SCHEMA IF NOT EXISTS mirror;
  DROP TABLE IF EXISTS ${SERVED_TABLES.map(table => `mirror.${table}`).join(', ')};
  ${SERVED_TABLES.map(table => `ALTER TABLE mirror_import.${table} SET SCHEMA mirror;`).join('\n')}
  DROP SCHEMA mirror_import`

const READ_METADATA_SQL = `
  SELECT to_char(dump_date, 'YYYY-MM-DD') AS "dumpDate", release_count AS "releaseCount", dictionary
  FROM mirror.metadata`

/** Returns the served mirror's `{ dumpDate, releaseCount, dictionary }`, or null when none has been imported. */
export async function readMirrorMetadata ({ query }) {
  const [{ isPresent }] = await query('SELECT to_regclass($1) IS NOT NULL AS "isPresent"', ['mirror.metadata'])
  if (!isPresent) return null
  const [metadata] = await query(READ_METADATA_SQL)
  return metadata
}
