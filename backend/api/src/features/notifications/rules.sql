-- The token of this address's reader, which is `fresh` the first time. Null if they refuse invitations.
create function issue_unsubscribe_token(address text, fresh text) returns text language plpgsql as $$
declare
  member uuid := (select user_id from addresses where email = address);
  mailbox text := case when member is null then hash_text(mailbox_of(address)) end;
begin
  insert into unsubscribe_tokens (token, user_id, mailbox_hash) values (fresh, member, mailbox)
  on conflict do nothing;
  return (
    select token from unsubscribe_tokens
    where (user_id = member or mailbox_hash = mailbox) and not refuses_invitations);
end $$;

-- A member can turn mail on again in Settings. Anyone else is never invited again.
create function unsubscribe(mailed text) returns void language plpgsql as $$
declare
  member uuid;
begin
  select user_id into member from unsubscribe_tokens where token = mailed;
  if not found then
    perform refuse('known_reader', 'no mail carried this token');
  end if;
  update users set email_notifications = false where id = member;
  update unsubscribe_tokens set refuses_invitations = true where token = mailed and user_id is null;
end $$;
