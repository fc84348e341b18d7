-- Lets the chat list find an unread mention without reading every unread message.
CREATE INDEX messages_mention_idx ON messages (conversation_id, sequence) WHERE body LIKE '%@%';
