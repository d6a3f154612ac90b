-- Operators type these by hand. A blank rule becomes null, which matches nothing.
create function clean_join_rules() returns trigger language plpgsql as $$
begin
  new.name := btrim(new.name);
  new.email_domain := nullif(ltrim(clean_address(new.email_domain), '@'), '');
  new.invite_code := nullif(btrim(new.invite_code), '');
  return new;
end $$;

create trigger clean_join_rules before insert or update of name, email_domain, invite_code on groups
for each row execute function clean_join_rules();

-- The first 48 bits of a UUID are all random.
create function new_invite_code() returns text language sql
return upper(left(gen_random_uuid()::text, 13));

-- Anything but a bare domain would match no address, and nobody would be told.
create function require_one_domain() returns trigger language plpgsql as $$
begin
  if new.email_domain ~ '[\s,;:/@*]|^\.|\.$' then
    perform refuse('one_domain', 'email_domain takes one whole domain, like harbor.example');
  end if;
  return new;
end $$;

create trigger require_one_domain before insert or update of email_domain on groups
for each row execute function require_one_domain();

create function share_group(one uuid, other uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from memberships mine join memberships theirs using (group_id)
    where mine.user_id = one and theirs.user_id = other);
end $$;

-- One mailbox admits one member, however many aliases it has.
create function domain_admits(into_group uuid, member uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from groups join addresses mine on split_part(mailbox_of(mine.email), '@', 2) = email_domain
    where groups.id = into_group and mine.user_id = member and not exists (
      select from addresses theirs join memberships using (user_id)
      where mailbox_of(theirs.email) = mailbox_of(mine.email) and user_id <> member and group_id = into_group));
end $$;

-- Earlier removals hold the hash of an address, and later ones that of its mailbox.
create function was_removed(from_group uuid, member uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from addresses join removed_addresses on address_hash in (hash_text(email), hash_text(mailbox_of(email)))
    where user_id = member and group_id = from_group);
end $$;

create function require_not_removed(from_group uuid, member uuid) returns void language plpgsql as $$
begin
  if was_removed(from_group, member) then
    perform refuse('not_removed', 'this person was removed from the group; see allow_member');
  end if;
end $$;

create function check_new_membership() returns trigger language plpgsql as $$
begin
  perform lock_account(new.user_id);
  perform require_not_removed(new.group_id, new.user_id);
  return new;
end $$;

create trigger check_new_membership before insert or update of user_id, group_id on memberships
for each row execute function check_new_membership();

-- The lock also settles a request racing a leave: whichever takes it first wins.
create function count_members() returns trigger language plpgsql as $$
begin
  perform lock_users(old.user_id, new.user_id);
  update groups set member_count = member_count - 1 where id = old.group_id;
  update groups set member_count = member_count + 1 where id = new.group_id;
  return null;
end $$;

create trigger count_members after insert or delete or update of user_id, group_id on memberships
for each row execute function count_members();

-- The given address, and every other on an account of the same mailbox.
create function hashes_of_person(address text) returns setof text language sql stable as $$
  select distinct hash_text(form)
  from (
    select clean_address(address)
    union select email from addresses where user_id = any (accounts_of_mailbox(address))
  ) known (email), unnest(array[email, mailbox_of(email)]) form
$$;

-- Every account that a removal bars also leaves, whichever of the person's addresses names it.
create function remove_member(from_group uuid, address text) returns text language plpgsql as $$
declare
  accounts uuid[] := array(
    select distinct unnest(accounts_of_mailbox(email))
    from addresses where user_id = any (accounts_of_mailbox(address)));
  removal uuid := gen_random_uuid();
begin
  perform lock_users(variadic accounts);
  insert into removed_addresses (group_id, address_hash, removal_id)
  select from_group, hash, removal from hashes_of_person(address) hash
  on conflict (group_id, address_hash) do update set removal_id = removal;

  delete from memberships where group_id = from_group and user_id = any (accounts);
  return case
    when found then 'removed, and barred from joining again'
    when cardinality(accounts) = 0 then 'no account has this address; it is barred from joining'
    else 'was not in the group; barred from joining'
  end;
end $$;

create function allow_member(into_group uuid, address text) returns text language plpgsql as $$
begin
  delete from removed_addresses
  where group_id = into_group and removal_id in (
    select removal_id from removed_addresses
    where group_id = into_group and address_hash in (select hashes_of_person(address)));
  return case when found then 'may join again' else 'was not barred from this group' end;
end $$;
