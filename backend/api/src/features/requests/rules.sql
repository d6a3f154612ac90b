-- Why one member may not ask another for a meeting: the name of the rule, or null if they
-- may. An offer, an introduction or a past meeting needs no shared group.
create function request_refusal(asker uuid, helper uuid, source meeting_source)
returns text language sql stable
return case
  when asker = helper then case source when 'past' then 'no_self_thank' else 'two_people' end
  when source = 'direct' and not share_group(asker, helper) then 'shared_group'
end;

-- The proof that each exemption from the shared-group rule needs.
create function check_meeting_source(meeting meetings) returns void language plpgsql as $$
begin
  if (meeting.query_id is not null and meeting.source <> 'query')
    or (meeting.intro_id is not null and meeting.source <> 'intro') then
    perform refuse('true_source', 'query_id and intro_id belong to meetings of that source');
  end if;

  case meeting.source
  when 'query' then
    perform from queries join offers on offers.query_id = queries.id
    where queries.id = meeting.query_id
      and author_id = meeting.receiver_id and offers.user_id = meeting.helper_id;
    if not found then
      perform refuse('true_source', 'a query meeting needs the helper''s offer on the receiver''s query');
    end if;
    perform require_open_query(meeting.query_id);
  when 'intro' then
    perform from intros
    where id = meeting.intro_id
      and receiver_id = meeting.receiver_id and helper_id = meeting.helper_id;
    if not found then
      perform refuse('true_source', 'an intro meeting needs its introduction');
    end if;
  when 'direct', 'past' then
    null;
  end case;
end $$;

create function check_new_meeting() returns trigger language plpgsql as $$
declare
  refusal text;
begin
  new.requested_by := case new.source
    when 'past' then null
    when 'intro' then (select introducer_id from intros where id = new.intro_id)
    else new.receiver_id
  end;
  perform lock_members(new.receiver_id, new.helper_id, new.requested_by);

  refusal := request_refusal(new.receiver_id, new.helper_id, new.source);
  if refusal is not null then
    perform refuse(refusal, case
      when refusal = 'shared_group' then 'a direct request needs a shared group'
      when refusal in ('two_people', 'no_self_thank') then 'a meeting needs two different people'
      else refusal end);
  end if;
  perform check_meeting_source(new);
  if (new.source = 'past' and new.status <> 'done') or (new.source <> 'past' and new.status <> 'requested') then
    perform refuse('meeting_states', 'a past meeting starts as done, and any other as requested');
  end if;
  perform refuse_within('ten_requests_a_day', (
    select created_at from meetings where requested_by = new.requested_by
    order by created_at desc offset 9 limit 1), '24 hours');

  new.helper_unread := true;
  new.receiver_unread := new.source = 'intro';
  new.changed_by := null;
  return new;
end $$;

create trigger check_new_meeting before insert on meetings
for each row execute function check_new_meeting();

create function tell_of_new_meeting() returns trigger language plpgsql as $$
begin
  if new.source = 'intro' then
    update intros set meeting_id = new.id where id = new.intro_id;
    perform queue_meeting_mail('intro', new);
    perform announce('intro', array[new.requested_by], null);
  else
    perform queue_meeting_mail('request', new, new.receiver_id);
  end if;
  perform announce('request', array[new.receiver_id, new.helper_id], new.id);
  return null;
end $$;

create trigger tell_of_new_meeting after insert on meetings
for each row when (new.source <> 'past') execute function tell_of_new_meeting();
