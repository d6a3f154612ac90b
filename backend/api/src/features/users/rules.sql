-- Every rule that counts or compares a member's rows takes this lock first.
-- The order prevents deadlock, and NO KEY leaves foreign key checks unblocked.
create function lock_users(variadic ids uuid[]) returns void language plpgsql as $$
begin
  perform from users where id = any (ids) order by id for no key update;
end $$;

-- Locks one user, with or without a profile, and refuses a deleted account.
create function lock_account(account uuid) returns void language plpgsql as $$
begin
  perform from users where id = account and deleted_at is null for no key update;
  if not found then
    perform refuse('members_only', 'there is no such account');
  end if;
end $$;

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

-- A domain is spelt in Unicode, unless an account already holds the address in punycode.
create function clean_address(address text) returns text language plpgsql stable strict as $$
begin
  address := lower(btrim(replace(normalize(address, nfkc), '。', '.')));
  if address !~ 'xn--|[^[:ascii:]]' then
    return address;
  end if;
  return coalesce((
    select email from addresses
    where mailbox_of(email) = mailbox_of(address) and unicode_domain(email) = unicode_domain(address)
    order by email <> address limit 1), unicode_domain(address));
end $$;

create function mailboxes_of(member uuid) returns text[] language plpgsql stable as $$
begin
  return array(select distinct mailbox_of(email) from addresses where user_id = member);
end $$;

create function clean_sign_in_address() returns trigger language plpgsql as $$
begin
  new.email := clean_address(new.email);
  return new;
end $$;

create trigger clean_sign_in_address before insert or update of email on users
for each row execute function clean_sign_in_address();

-- The primary key of `addresses` is what keeps one mailbox to one account.
create function register_sign_in_address() returns trigger language plpgsql as $$
begin
  insert into addresses (email, user_id)
  select new.email, new.id
  where not exists (select from addresses where email = new.email and user_id = new.id);
  return null;
end $$;

create trigger register_sign_in_address after insert or update of email on users
for each row when (new.email is not null) execute function register_sign_in_address();

create function require_room_for_address(member uuid) returns void language plpgsql as $$
begin
  if (select count(*) from addresses where user_id = member) >= 5 then
    perform refuse('five_addresses', 'an account holds at most five addresses');
  end if;
end $$;

create function check_new_address() returns trigger language plpgsql as $$
begin
  perform lock_account(new.user_id);
  perform require_room_for_address(new.user_id);
  return new;
end $$;

create trigger check_new_address before insert on addresses
for each row execute function check_new_address();

create function accounts_of_mailbox(address text) returns uuid[] language sql stable
return array(select user_id from addresses where mailbox_of(email) = mailbox_of(clean_address(address)));

-- For tags typed in the console. Decomposing first lets lower() reach accented Latin
-- letters in a database with the C locale.
create function clean_tag(tag text) returns text language sql stable strict
return normalize(btrim(regexp_replace(lower(normalize(tag, nfd)), '[\t\n\r \u00a0]+', ' ', 'g')), nfc);

create function canonical_tag() returns trigger language plpgsql as $$
begin
  new.tag := clean_tag(new.tag);
  return new;
end $$;

-- Triggers fire in the order of their names, so this comes before the checks and counts.
create trigger canonical_tag before insert or update of tag on skills
for each row execute function canonical_tag();
