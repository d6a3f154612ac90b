-- Numbering a message locks its meeting, so a thread's messages commit in order.
create function admit_message() returns trigger language plpgsql as $$
declare
  meeting meetings;
begin
  perform lock_users(new.sender_id);
  update meetings set
    message_count = message_count + 1,
    receiver_unread = receiver_unread or receiver_id <> new.sender_id,
    helper_unread = helper_unread or helper_id <> new.sender_id,
    written_while_stale = is_stale(status, proposed_times)
  where thread_id = new.thread_id and new.sender_id in (receiver_id, helper_id)
  returning * into meeting;

  if not found then
    perform refuse('thread_is_private', 'only a meeting''s two people write in its thread');
  end if;
  if meeting.source = 'past' or exists (
    select from users where id in (meeting.receiver_id, meeting.helper_id) and deleted_at is not null) then
    perform refuse('thread_is_usable', 'this thread takes no messages');
  end if;
  perform refuse_within('messages_a_minute', (
    select sent_at from messages
    where sender_id = new.sender_id and sent_at > now() - interval '1 minute'
    order by sent_at desc offset 119 limit 1), '1 minute');

  new.seq := meeting.message_count;
  perform announce('message', array[meeting.receiver_id, meeting.helper_id], meeting.id,
    jsonb_build_object('thread_id', new.thread_id, 'message_id', new.id));
  return new;
end $$;

create trigger admit_message before insert on messages
for each row execute function admit_message();
