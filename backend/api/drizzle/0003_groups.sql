-- Operators type these by hand. A blank rule becomes null, which matches nothing.
create function clean_join_rules() returns trigger language plpgsql as $$
begin
  new.name := btrim(new.name);
  new.email_domain := nullif(ltrim(clean_address(new.email_domain), '@'), '');
  new.invite_code := nullif(btrim(new.invite_code), '');
  return new;
end $$;
--> statement-breakpoint

create trigger clean_join_rules before insert or update of name, email_domain, invite_code on groups
for each row execute function clean_join_rules();
--> statement-breakpoint

create function share_group(one uuid, other uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from memberships mine join memberships theirs using (group_id)
    where mine.user_id = one and theirs.user_id = other);
end $$;
--> statement-breakpoint

create function was_removed(from_group uuid, member uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from addresses join removed_addresses on address_hash = hash_text(email)
    where user_id = member and group_id = from_group);
end $$;
--> statement-breakpoint

create function require_not_removed(from_group uuid, member uuid) returns void language plpgsql as $$
begin
  if was_removed(from_group, member) then
    perform refuse('not_removed', 'this person was removed from the group; see allow_member');
  end if;
end $$;
--> statement-breakpoint

create function check_new_membership() returns trigger language plpgsql as $$
begin
  perform lock_account(new.user_id);
  perform require_not_removed(new.group_id, new.user_id);
  return new;
end $$;
--> statement-breakpoint

create trigger check_new_membership before insert or update of user_id, group_id on memberships
for each row execute function check_new_membership();
--> statement-breakpoint

-- The lock also settles a request racing a leave: whichever takes it first wins.
create function count_members() returns trigger language plpgsql as $$
begin
  perform lock_users(old.user_id, new.user_id);
  update groups set member_count = member_count - 1 where id = old.group_id;
  update groups set member_count = member_count + 1 where id = new.group_id;
  return null;
end $$;
--> statement-breakpoint

create trigger count_members after insert or delete or update of user_id, group_id on memberships
for each row execute function count_members();
--> statement-breakpoint

-- The given address, and every other on the same account.
create function hashes_of_person(address text) returns setof text language sql stable as $$
  select hash_text(clean_address(address))
  union
  select hash_text(others.email)
  from addresses given join addresses others using (user_id)
  where given.email = clean_address(address)
$$;
--> statement-breakpoint

create function remove_member(from_group uuid, address text) returns text language plpgsql as $$
declare
  member uuid := (select user_id from addresses where email = clean_address(address));
  removal uuid := gen_random_uuid();
begin
  perform lock_users(member);
  insert into removed_addresses (group_id, address_hash, removal_id)
  select from_group, hash, removal from hashes_of_person(address) hash
  on conflict (group_id, address_hash) do update set removal_id = removal;

  delete from memberships where group_id = from_group and user_id = member;
  return case
    when found then 'removed, and barred from joining again'
    when member is null then 'no account has this address; it is barred from joining'
    else 'was not in the group; barred from joining'
  end;
end $$;
--> statement-breakpoint

create function allow_member(into_group uuid, address text) returns text language plpgsql as $$
begin
  delete from removed_addresses
  where group_id = into_group and removal_id in (
    select removal_id from removed_addresses
    where group_id = into_group and address_hash in (select hashes_of_person(address)));
  return case when found then 'may join again' else 'was not barred from this group' end;
end $$;
