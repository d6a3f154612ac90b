-- The limit that stops a past-meeting or contact note for longest, if one does. Notes to a
-- member and notes to an address count apart, or a refusal would show whose address it is.
create function past_note_limit(sender uuid, member uuid, address text)
returns table (rule text, retry_after integer) language plpgsql stable as $$
declare
  mine text[] := mailboxes_of(sender);
begin
  return query
  select name, wait from (values
    ('one_past_note_a_month', limit_wait('thanked_member', mine, mailboxes_of(member), 1)),
    ('one_past_note_a_month', limit_wait('thanked_address', mine, array[mailbox_of(clean_address(address))], 1)),
    ('five_past_notes_a_day', limit_wait('past_notes', mine, array[''], 5))) limits (name, wait)
  where wait is not null
  order by wait desc limit 1;
end $$;

create function count_past_note(note notes) returns void language plpgsql as $$
declare
  mine text[] := mailboxes_of(note.sender_id);
  theirs text[] := mailboxes_of(note.receiver_id);
  invited text[] := array_remove(array[mailbox_of(note.invitee_email)], null);
begin
  if mine && (theirs || invited) then
    perform refuse('no_self_thank', 'nobody thanks themselves');
  end if;
  perform lock_limit('past_notes', mine);
  perform refuse(rule, 'over the limit: ' || rule, retry_after)
  from past_note_limit(note.sender_id, note.receiver_id, note.invitee_email);

  perform use_limit('past_notes', mine, array[''], note.created_at + interval '24 hours');
  perform use_limit('thanked_member', mine, theirs, note.created_at + interval '720 hours');
  perform use_limit('thanked_address', mine, invited, note.created_at + interval '720 hours');
end $$;

create function check_new_note() returns trigger language plpgsql as $$
declare
  meeting meetings;
begin
  new.invitee_email := clean_address(new.invitee_email);

  if new.meeting_id is null then
    if new.receiver_id is not null then
      perform refuse('note_needs_meeting', 'a note to a member needs a meeting');
    end if;
    perform lock_members(new.sender_id);
  else
    select * into meeting from meetings where id = new.meeting_id;
    if not found then
      perform refuse('note_needs_meeting', 'there is no such meeting');
    end if;
    new.receiver_id := coalesce(new.receiver_id, meeting.helper_id);
    if (new.sender_id, new.receiver_id) <> (meeting.receiver_id, meeting.helper_id) then
      perform refuse('receiver_thanks_helper', 'a note goes from the person helped to the helper');
    end if;
    if meeting.status <> 'done' then
      perform refuse('thank_when_done', 'a meeting is thanked for once it is done');
    end if;
    perform lock_members(new.sender_id, new.receiver_id);
  end if;

  new.self_reported := new.meeting_id is null or meeting.source = 'past';
  if new.self_reported and meeting.note_id is null then
    perform count_past_note(new);
  end if;
  return new;
end $$;

create trigger check_new_note before insert on notes
for each row execute function check_new_note();

create function deliver_note() returns trigger language plpgsql as $$
begin
  if new.receiver_id is null then
    insert into invitations (note_id, email) values (new.id, new.invitee_email);
    -- Further notes wait unannounced.
    if try_limit('invitations', mailbox_of(new.invitee_email), '', 3, '720 hours') is null then
      insert into mail_queue (kind, note_id) values ('invitation', new.id);
    end if;
  else
    update meetings set note_id = new.id, helper_unread = true where id = new.meeting_id;
    delete from mail_queue where meeting_id = new.meeting_id and kind = 'reminder';
    insert into mail_queue (kind, user_id, note_id) values ('note', new.receiver_id, new.id);
  end if;
  perform announce('note', array[new.sender_id,
    coalesce(new.receiver_id, (select user_id from addresses where email = new.invitee_email))], new.meeting_id);
  return null;
end $$;

create trigger deliver_note after insert on notes
for each row execute function deliver_note();

-- The one change of people that a note allows: its invitee claims it.
create function check_note_change() returns trigger language plpgsql as $$
begin
  if (new.sender_id, new.meeting_id) is distinct from (old.sender_id, old.meeting_id)
    or (old.receiver_id is not null and new.receiver_id is distinct from old.receiver_id) then
    perform refuse('note_is_fixed', 'a note''s people and meeting cannot change; delete it instead');
  end if;
  if old.receiver_id is null and new.receiver_id is not null then
    perform lock_users(new.receiver_id);
    if new.receiver_id = new.sender_id then
      perform refuse('no_self_thank', 'nobody thanks themselves');
    end if;
    if not exists (select from addresses where email = old.invitee_email and user_id = new.receiver_id) then
      perform refuse('claim_needs_address', 'the invited address is not confirmed on this account');
    end if;
  end if;
  return new;
end $$;

create trigger check_note_change before update of sender_id, receiver_id, meeting_id on notes
for each row execute function check_note_change();

-- Whether the member had another such note from this sender, written within 30 days of it.
-- The limit's uses expire, and a note can wait for longer, so the notes are asked too.
create function repeats_thanks(note notes, member uuid) returns boolean language sql stable
return exists (
  select from notes held
  where held.sender_id = note.sender_id and held.receiver_id = member and held.self_reported and held.id <> note.id
    and held.created_at > note.created_at - interval '720 hours'
    and held.created_at < note.created_at + interval '720 hours'
) or (now() + make_interval(secs => limit_wait('thanked_member', mailboxes_of(note.sender_id), mailboxes_of(member), 1))
  < note.created_at + interval '1440 hours') is true;

create function may_claim(note notes, member uuid) returns boolean language sql stable
return not (mailboxes_of(note.sender_id) && mailboxes_of(member) or repeats_thanks(note, member));

-- Refusing the note as it is sent would tell its sender whose address that is.
create function check_repeated_claim() returns trigger language plpgsql as $$
begin
  perform from users where id = new.receiver_id and deleted_at is null;
  if not found then
    return new;
  end if;
  if mailboxes_of(new.sender_id) && mailboxes_of(new.receiver_id) then
    perform refuse('no_self_thank', 'nobody thanks themselves');
  end if;
  if repeats_thanks(new, new.receiver_id) then
    perform refuse('one_claim_a_month', 'this member holds a note that the sender wrote within 30 days of this one');
  end if;
  perform use_limit('thanked_member', mailboxes_of(new.sender_id), mailboxes_of(new.receiver_id),
    new.created_at + interval '720 hours');
  return new;
end $$;

create trigger check_repeated_claim before update of receiver_id on notes
for each row when (old.receiver_id is null and new.receiver_id is not null)
execute function check_repeated_claim();

create function close_invitation() returns trigger language plpgsql as $$
begin
  update invitations set claimed_by = new.receiver_id where note_id = new.id;
  delete from mail_queue where note_id = new.id and kind = 'invitation';
  perform announce('note', array[new.sender_id, new.receiver_id], null);
  return null;
end $$;

create trigger close_invitation after update of receiver_id on notes
for each row when (old.receiver_id is null and new.receiver_id is not null)
execute function close_invitation();

-- A past meeting exists only for its note.
create function release_meeting() returns trigger language plpgsql as $$
begin
  delete from meetings where id = old.meeting_id and source = 'past';
  update meetings set note_id = null where id = old.meeting_id;
  return null;
end $$;

create trigger release_meeting after delete on notes
for each row when (old.meeting_id is not null) execute function release_meeting();

create trigger canonical_tag before insert or update of tag on endorsements
for each row execute function canonical_tag();

create function check_endorsement() returns trigger language plpgsql as $$
declare
  note notes;
begin
  select * into note from notes where id = new.note_id for no key update;
  perform lock_users(note.receiver_id);
  if (select count(*) from endorsements
      where note_id = new.note_id and (note_id, tag) is distinct from (old.note_id, old.tag)) >= 3 then
    perform refuse('three_endorsements', 'a note endorses at most three skills');
  end if;
  if note.receiver_id is not null
    and not exists (select from skills where user_id = note.receiver_id and tag = new.tag) then
    perform refuse('endorse_own_skills', 'an endorsement names one of the receiver''s skills');
  end if;
  return new;
end $$;

create trigger check_endorsement before insert or update on endorsements
for each row execute function check_endorsement();
