-- A request whose times have all passed. An introduction with no times yet is not stale.
create function is_stale(status meeting_status, proposed_times timestamptz[])
returns boolean language sql stable
return status = 'requested' and cardinality(proposed_times) > 0 and now() >= all (proposed_times);

create function makes_connection(status meeting_status, source meeting_source)
returns boolean language sql immutable
return status in ('accepted', 'done') and source <> 'past';

create function are_connected(one uuid, other uuid) returns boolean language plpgsql stable as $$
begin
  return share_group(one, other) or exists (
    select from meetings
    where ((receiver_id = one and helper_id = other) or (receiver_id = other and helper_id = one))
      and makes_connection(status, source));
end $$;

create function meeting_for_offer(query uuid, helper uuid) returns uuid language sql stable
return (select id from meetings where query_id = query and helper_id = helper);

create function check_new_intro() returns trigger language plpgsql as $$
begin
  if new.introducer_id in (new.receiver_id, new.helper_id) or new.receiver_id = new.helper_id then
    perform refuse('three_people', 'an introduction joins three different people');
  end if;
  perform lock_members(new.introducer_id, new.receiver_id, new.helper_id);
  if not (are_connected(new.introducer_id, new.receiver_id) and are_connected(new.introducer_id, new.helper_id)) then
    perform refuse('introduce_connections', 'both people must be connections of the introducer');
  end if;
  return new;
end $$;

create trigger check_new_intro before insert or update of introducer_id, receiver_id, helper_id on intros
for each row execute function check_new_intro();

-- No unique index, since a database may hold doubles from before this rule. Every new meeting
-- has locked its two people by now, so of two at once the second sees the first.
create function check_repeated_intro() returns trigger language plpgsql as $$
begin
  if exists (
    select from meetings
    where ((receiver_id = new.receiver_id and helper_id = new.helper_id)
        or (receiver_id = new.helper_id and helper_id = new.receiver_id))
      and source = 'intro' and status in ('requested', 'accepted') and id <> new.id) then
    perform refuse('one_live_intro', 'these two people have a live introduction already');
  end if;
  return null;
end $$;

create trigger check_repeated_intro after insert on meetings
for each row when (new.source = 'intro') execute function check_repeated_intro();

-- Queues one mail for each of the meeting's two people but `skipped`.
create function queue_meeting_mail(kind mail_kind, meeting meetings, skipped uuid default null)
returns void language plpgsql as $$
begin
  insert into mail_queue (kind, user_id, meeting_id, calendar_sequence)
  select kind, person, meeting.id, meeting.calendar_sequence
  from unnest(array[meeting.receiver_id, meeting.helper_id]) person
  where person is distinct from skipped;
end $$;

create function check_meeting_change() returns trigger language plpgsql as $$
begin
  -- `query_id` may only become null, which deleting its query does.
  if (new.receiver_id, new.helper_id, new.source, new.intro_id, coalesce(new.query_id, old.query_id))
    is distinct from (old.receiver_id, old.helper_id, old.source, old.intro_id, old.query_id) then
    perform refuse('true_source', 'a meeting''s two people and its source cannot change');
  end if;
  if new.status = old.status then
    return new;
  end if;

  if not (old.status = 'requested' and new.status in ('accepted', 'declined', 'cancelled')
    or old.status = 'accepted' and new.status in ('done', 'cancelled')) then
    perform refuse('meeting_states', format('a meeting cannot go from %s to %s', old.status, new.status));
  end if;
  if new.status = 'accepted' and new.scheduled_at is null then
    perform refuse('accepted_has_time', 'an accepted meeting needs scheduled_at');
  end if;
  if new.status = 'accepted' and cardinality(new.proposed_times) > 0
    and new.scheduled_at <> all (new.proposed_times) then
    perform refuse('accept_proposed_time', 'scheduled_at must be one of the proposed times');
  end if;
  if new.status = 'done' and (new.scheduled_at <= now()) is not true then
    perform refuse('done_after_time', 'a meeting is done only after its time');
  end if;
  return new;
end $$;

-- Triggers fire in the order of their names: "check" comes before "tell".
create trigger check_meeting_change
before update of receiver_id, helper_id, source, query_id, intro_id, status on meetings
for each row execute function check_meeting_change();

create function tell_of_meeting_change() returns trigger language plpgsql as $$
declare
  actor uuid := new.changed_by;
  moved boolean := (new.mode, new.place_or_link) is distinct from (old.mode, old.place_or_link);
  new_times boolean := new.proposed_times <> old.proposed_times
    and new.status = 'requested' and not is_stale(new.status, new.proposed_times);
begin
  new.changed_by := null;
  if (new.status, new.proposed_times, new.scheduled_at, new.mode, new.place_or_link)
    is not distinct from (old.status, old.proposed_times, old.scheduled_at, old.mode, old.place_or_link) then
    return new;
  end if;

  if new.status <> old.status or moved or new_times then
    new.receiver_unread := actor is distinct from new.receiver_id;
    new.helper_unread := actor is distinct from new.helper_id;
  end if;

  if new.status = 'accepted' and old.status = 'requested' then
    perform queue_meeting_mail('accepted', new);
    insert into mail_queue (kind, user_id, meeting_id, send_after)
    values ('reminder', new.receiver_id, new.id, new.scheduled_at + interval '24 hours');
  elsif new.status = 'declined' and old.status = 'requested' then
    perform queue_meeting_mail('declined', new, new.helper_id);
  elsif new.status = 'cancelled' and old.status = 'requested' then
    perform queue_meeting_mail('cancelled', new, actor);
  elsif new.status = 'cancelled' and old.status = 'accepted' then
    -- Both hold the calendar entry, so both get its withdrawal.
    new.calendar_sequence := old.calendar_sequence + 1;
    perform queue_meeting_mail('cancelled', new);
    delete from mail_queue where meeting_id = new.id and kind = 'reminder';
  elsif new.status = 'accepted'
    and (moved or (new.scheduled_at <> old.scheduled_at and new.scheduled_at > now())) then
    new.calendar_sequence := old.calendar_sequence + 1;
    perform queue_meeting_mail('moved', new);
  elsif new_times then
    new.written_while_stale := false;
    perform queue_meeting_mail('new_times', new, new.receiver_id);
  end if;

  if new.scheduled_at <> old.scheduled_at then
    update mail_queue set send_after = new.scheduled_at + interval '24 hours'
    where meeting_id = new.id and kind = 'reminder';
  end if;
  if new.source = 'intro' and new.status <> old.status then
    perform announce('intro', array[new.requested_by], null);
  end if;
  perform announce('meeting', array[new.receiver_id, new.helper_id], new.id);
  return new;
end $$;

create trigger tell_of_meeting_change
before update of status, proposed_times, scheduled_at, mode, place_or_link, changed_by on meetings
for each row execute function tell_of_meeting_change();
