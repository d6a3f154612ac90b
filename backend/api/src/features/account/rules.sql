-- The account is emptied before it takes its waiting notes, which no claim's rule may refuse.
create function delete_account(address text) returns text language plpgsql as $$
declare
  member uuid;
  emails text[];
begin
  -- One at a time: two deletions would lock shared meetings and groups in any order.
  perform pg_advisory_xact_lock(hashtext('delete_account'));
  select user_id into member from addresses where email = clean_address(address);
  if not found then
    perform refuse('members_only', 'no account has this address');
  end if;
  perform lock_users(member);
  emails := array(select email from addresses where user_id = member);

  update meetings set status = 'cancelled', changed_by = member
  where (receiver_id = member or helper_id = member) and status in ('requested', 'accepted');
  delete from mail_queue
  where user_id = member
    or (kind = 'reminder' and meeting_id in (select id from meetings where helper_id = member));

  update users set
    email = null, password_hash = null, name = '', headline = '', city = '', lat = null, lng = null,
    photo_url = null, time_zone = null, email_notifications = false, deleted_at = now()
  where id = member;

  delete from notes where sender_id = member and receiver_id is null;
  -- Notes that waited for these addresses become notes to a former member.
  update notes set receiver_id = member
  where receiver_id is null and id in (select note_id from invitations where email = any (emails));
  update notes set invitee_email = null, invitee_name = null
  where receiver_id = member and invitee_email is not null;
  delete from invitations where email = any (emails);

  delete from queries where author_id = member;
  delete from offers where user_id = member;
  delete from point_events where user_id = member;
  delete from links where email = any (emails) or user_id = member;
  delete from unsubscribe_tokens where user_id = member;
  delete from unsubscribe_tokens
  where mailbox_hash in (select hash_text(unnest(mailboxes_of(member)))) and not refuses_invitations;
  delete from sessions where user_id = member;
  delete from device_tokens where user_id = member;
  delete from photos where user_id = member;
  -- A removal also covers the addresses that were confirmed after it.
  insert into removed_addresses (group_id, address_hash, removal_id)
  select group_id, hash_text(mailbox_of(email)), removal_id from removed_addresses, unnest(emails) email
  where address_hash in (select hashes_of_person(address))
  on conflict do nothing;
  delete from addresses where user_id = member;

  delete from skills where user_id = member;
  delete from memberships where user_id = member;
  return 'deleted';
end $$;
