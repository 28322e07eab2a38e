-- The language and region of the mail that the server writes, such as de-CH. Null until a client has told us.
alter table users add locale text;

-- Waiting mail keeps the locale that it began with, so that a retry sends the same bytes.
alter table sign_in_codes add locale text;
-- By user id.
alter table reminded_occurrences add locales jsonb;
