-- A message without a timer adds no entry.
CREATE INDEX ON messages (expires_at) WHERE expires_at IS NOT NULL;

-- The SQL form of `foldMessageText` in protocol/src/search.ts, except that it keeps white space.
-- Search folds text as it reads it, so an insert pays nothing and no copy of a message outlives the original.
CREATE FUNCTION fold_message_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN CASE
	WHEN octet_length(value) = length(value) THEN lower(value COLLATE "C")
	ELSE normalize(
		translate(
			regexp_replace(
				lower(upper(normalize(value, NFKD) COLLATE "und-x-icu")) COLLATE "C",
				'[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe00-\ufe0f]', '', 'g'
			),
			'ς‘’', 'σ'''''
		),
		NFC
	)
END;
