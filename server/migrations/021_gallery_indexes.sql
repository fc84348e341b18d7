-- One index per gallery category, so that a page of files does not read past the photos.
CREATE INDEX ON messages (conversation_id, sequence) WHERE kind IN ('image', 'video');
CREATE INDEX ON messages (conversation_id, sequence) WHERE kind = 'file';
CREATE INDEX ON messages (conversation_id, sequence) WHERE kind = 'voice';
DROP INDEX messages_gallery_idx;
