-- What the features' rules share.

-- Names the broken rule as a constraint, which the API maps to an error code.
create function refuse(rule text, reason text, retry_after integer default null)
returns void language plpgsql as $$
begin
  raise exception using
    errcode = 'check_violation', constraint = rule, message = reason,
    detail = coalesce(retry_after::text, '');
end $$;

-- `oldest` is the time of the Nth latest use, or null when there were fewer than N.
create function refuse_within(rule text, oldest timestamptz, span interval)
returns void language plpgsql as $$
begin
  if oldest + span > now() then
    perform refuse(rule, 'over the limit: ' || rule, ceil(extract(epoch from oldest + span - now()))::integer);
  end if;
end $$;

-- Tells every API process, at commit. It carries ids and never text.
create function announce(kind text, recipients uuid[], meeting_id uuid, extra jsonb default '{}')
returns void language plpgsql as $$
begin
  perform pg_notify('events', (extra || jsonb_strip_nulls(jsonb_build_object(
    'kind', kind, 'to', array_remove(recipients, null), 'meeting_id', meeting_id)))::text);
end $$;

create function hash_text(input text) returns text language sql stable strict
return encode(sha256(convert_to(input, 'UTF8')), 'hex');
