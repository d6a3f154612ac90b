-- Every account that a removal bars also leaves, whichever of the person's addresses names it.
create or replace function remove_member(from_group uuid, address text) returns text language plpgsql as $$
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
