-- Up Migration

DELETE FROM cache_entries WHERE entry_type = 'lowestPrice' AND body -> 'lowest_price' ->> 'currency' <> scope;

-- These were refusals, which only the account's seller status records from now on.
DELETE FROM cache_entries WHERE entry_type = 'suggestions' AND body IS NULL;

UPDATE cache_entries SET scope = concat(account.id, ':', account.currency)
FROM accounts account WHERE entry_type = 'suggestions' AND account.id = account_id;
