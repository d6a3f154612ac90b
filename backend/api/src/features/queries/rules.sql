create function canonical_tags() returns trigger language plpgsql as $$
begin
  new.tags := array(
    select clean_tag(tag) from unnest(new.tags) with ordinality typed (tag, place)
    group by 1 order by min(place));
  return new;
end $$;

create trigger canonical_tags before insert or update of tags on queries
for each row execute function canonical_tags();

create function check_new_query() returns trigger language plpgsql as $$
begin
  perform lock_members(new.author_id);
  perform refuse_within('five_queries_a_day', (
    select created_at from queries where author_id = new.author_id
    order by created_at desc offset 4 limit 1), '24 hours');
  return new;
end $$;

create trigger check_new_query before insert on queries
for each row execute function check_new_query();

-- The lock settles an offer or a meeting racing the query's closing.
create function require_open_query(query uuid) returns void language plpgsql as $$
begin
  perform from queries where id = query and status = 'open' for share;
  if not found then
    perform refuse('query_is_open', 'the query is closed');
  end if;
end $$;

create function check_new_offer() returns trigger language plpgsql as $$
begin
  perform lock_members(new.user_id);
  if exists (select from queries where id = new.query_id and author_id = new.user_id) then
    perform refuse('offer_to_others', 'nobody offers help on their own query');
  end if;
  perform require_open_query(new.query_id);
  perform refuse_within('twenty_offers_a_day', (
    select created_at from offers where user_id = new.user_id
    order by created_at desc offset 19 limit 1), '24 hours');
  return new;
end $$;

create trigger check_new_offer before insert on offers
for each row execute function check_new_offer();

create function tell_of_offer() returns trigger language plpgsql as $$
declare
  author uuid := (select author_id from queries where id = new.query_id);
begin
  insert into mail_queue (kind, user_id, offer_id) values ('offer', author, new.id);
  perform announce('offer', array[author], null, jsonb_build_object('query_id', new.query_id));
  return null;
end $$;

create trigger tell_of_offer after insert on offers
for each row execute function tell_of_offer();
