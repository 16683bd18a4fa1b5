/** Marks the message in each recording that was running when it was sent, and returns those. */
export function markMessageRemoved(database, messageId) {
  return database.query(
    `UPDATE recordings SET removed_message_ids = removed_message_ids || chat_messages.id
     FROM chat_messages
     WHERE chat_messages.id = $1 AND recordings.session_id = chat_messages.session_id
       AND sent_at >= started_at
       AND (state = 'recording' OR sent_at <= started_at + duration_ms * interval '1 millisecond')
     RETURNING recordings.id`,
    [messageId],
  );
}
