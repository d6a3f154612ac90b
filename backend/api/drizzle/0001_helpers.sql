-- What the rules in the following migrations share.

-- Names the broken rule as a constraint, which the API maps to an error code.
create function refuse(rule text, reason text, retry_after integer default null)
returns void language plpgsql as $$
begin
  raise exception using
    errcode = 'check_violation', constraint = rule, message = reason,
    detail = coalesce(retry_after::text, '');
end $$;
--> statement-breakpoint

-- Every rule that counts or compares a member's rows takes this lock first.
-- The order prevents deadlock, and NO KEY leaves foreign key checks unblocked.
create function lock_users(variadic ids uuid[]) returns void language plpgsql as $$
begin
  perform from users where id = any (ids) order by id for no key update;
end $$;
--> statement-breakpoint

-- Locks one user, with or without a profile, and refuses a deleted account.
create function lock_account(account uuid) returns void language plpgsql as $$
begin
  perform from users where id = account and deleted_at is null for no key update;
  if not found then
    perform refuse('members_only', 'there is no such account');
  end if;
end $$;
--> statement-breakpoint

-- Locks the users, and refuses any who left or has no profile yet.
create function lock_members(variadic ids uuid[]) returns void language plpgsql as $$
declare
  present uuid[];
begin
  present := array(select id from users where id = any (ids) and name <> '' order by id for no key update);
  if not present @> array_remove(ids, null) then
    perform refuse('members_only', 'one of these people is not a member with a profile');
  end if;
end $$;
--> statement-breakpoint

-- `oldest` is the time of the Nth latest use, or null when there were fewer than N.
create function refuse_within(rule text, oldest timestamptz, span interval)
returns void language plpgsql as $$
begin
  if oldest + span > now() then
    perform refuse(rule, 'over the limit: ' || rule, ceil(extract(epoch from oldest + span - now()))::integer);
  end if;
end $$;
--> statement-breakpoint

-- Tells every API process, at commit. It carries ids and never text.
create function announce(kind text, recipients uuid[], meeting_id uuid, extra jsonb default '{}')
returns void language plpgsql as $$
begin
  perform pg_notify('events', (extra || jsonb_strip_nulls(jsonb_build_object(
    'kind', kind, 'to', array_remove(recipients, null), 'meeting_id', meeting_id)))::text);
end $$;
--> statement-breakpoint

create function hash_text(input text) returns text language sql stable strict
return encode(sha256(convert_to(input, 'UTF8')), 'hex');
