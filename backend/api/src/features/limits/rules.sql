-- Limits that must outlive what they count. The others count a feature's own rows.

-- Subjects share 256 locks, or an operator's bulk insert would fill PostgreSQL's lock table.
create function lock_limit(rule text, subjects text[]) returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext(rule), slot)
  from (select hashtext(who) & 255 as slot from unnest(subjects) who) slots order by slot;
end $$;

-- Seconds until every subject has fewer than `most` uses with every source; null if that is now.
create function limit_wait(rule text, subjects text[], sources text[], most integer)
returns integer language plpgsql stable as $$
begin
  return (
    select ceil(extract(epoch from max(expires_at) - now()))
    from unnest(subjects) who, unnest(sources) whence, lateral (
      select expires_at from limit_uses
      where subject = hash_text(who) and scope = rule and source = hash_text(whence) and expires_at > now()
      order by expires_at desc offset most - 1 limit 1) oldest);
end $$;

create function use_limit(rule text, subjects text[], sources text[], until timestamptz)
returns void language plpgsql as $$
begin
  insert into limit_uses (subject, scope, source, expires_at)
  select hash_text(who), rule, hash_text(whence), until from unnest(subjects) who, unnest(sources) whence;
end $$;

-- Counts one use and gives null, or gives the seconds to wait.
create function try_limit(rule text, who text, whence text, most integer, span interval)
returns integer language plpgsql as $$
declare
  wait integer;
begin
  perform lock_limit(rule, array[who]);
  wait := limit_wait(rule, array[who], array[whence], most);
  if wait is null then
    perform use_limit(rule, array[who], array[whence], now() + span);
  end if;
  return wait;
end $$;
