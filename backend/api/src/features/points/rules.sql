-- Points and endorsement counts follow the notes, whoever writes or deletes them.

create function award_points() returns trigger language plpgsql as $$
begin
  insert into point_events (user_id, note_id, amount, reason)
  select person, new.id, amount, reason
  from (values
    (new.sender_id, 2, 'sent'::point_reason, tg_op = 'INSERT'),
    (new.receiver_id, 10, 'received', old.receiver_id is null and new.receiver_id is not null)
  ) award (person, amount, reason, due)
  where due;
  return null;
end $$;

create trigger award_points after insert or update of receiver_id on notes
for each row execute function award_points();

create function total_points() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    update users set points = points - old.amount where id = old.user_id;
  end if;
  if tg_op <> 'DELETE' then
    update users set points = points + new.amount where id = new.user_id;
  end if;
  return null;
end $$;

create trigger total_points after insert or update or delete on point_events
for each row execute function total_points();

create function recount_points() returns trigger language plpgsql as $$
begin
  new.points := (select coalesce(sum(amount), 0) from point_events where user_id = new.id);
  return new;
end $$;

-- Depth 0 is a write by hand, which the true total replaces.
create trigger recount_points before insert or update of points on users
for each row when (pg_trigger_depth() = 0) execute function recount_points();

create function total_endorsements() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    update skills set endorse_count = endorse_count - 1
    where tag = old.tag and user_id = (select receiver_id from notes where id = old.note_id);
  end if;
  if tg_op <> 'DELETE' then
    update skills set endorse_count = endorse_count + 1
    where tag = new.tag and user_id = (select receiver_id from notes where id = new.note_id);
  end if;
  return null;
end $$;

create trigger total_endorsements after insert or update or delete on endorsements
for each row execute function total_endorsements();

create function recount_endorsements() returns trigger language plpgsql as $$
begin
  new.endorse_count := (
    select count(*) from notes join endorsements on note_id = notes.id
    where receiver_id = new.user_id and tag = new.tag);
  return new;
end $$;

-- So a skill that is removed and added again has its count back.
create trigger count_new_skill before insert on skills
for each row execute function recount_endorsements();

create trigger recount_edited_skill before update of user_id, tag, endorse_count on skills
for each row when (pg_trigger_depth() = 0) execute function recount_endorsements();

create function grant_claimed_skills() returns trigger language plpgsql as $$
begin
  insert into skills (user_id, tag, position)
  select new.receiver_id, tag, (select count(*) from skills where user_id = new.receiver_id)
  from endorsements where note_id = new.id
  on conflict (user_id, tag) do update set endorse_count = excluded.endorse_count;
  return null;
end $$;

create trigger grant_claimed_skills after update of receiver_id on notes
for each row when (old.receiver_id is null and new.receiver_id is not null)
execute function grant_claimed_skills();

-- Before the note goes, while its endorsements can still find their receiver.
create function withdraw_endorsements() returns trigger language plpgsql as $$
begin
  perform lock_users(old.sender_id, old.receiver_id);
  delete from endorsements where note_id = old.id;
  return old;
end $$;

create trigger withdraw_endorsements before delete on notes
for each row execute function withdraw_endorsements();
