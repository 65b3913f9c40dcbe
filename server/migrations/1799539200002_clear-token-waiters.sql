-- Up Migration

-- These waiters have no tokenCount, and their processes have stopped.
UPDATE token_bucket SET state = (state::jsonb - 'waiters')::json;
