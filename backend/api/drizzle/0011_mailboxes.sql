-- An address without its +suffix. Dots and dashes stay, since on most domains they tell
-- people apart. Such aliases are still separate addresses, each confirmed on its own.
create function mailbox_of(address text) returns text language sql immutable strict
return regexp_replace(address, '^([^+@]+)\+[^@]*@', '\1@');
--> statement-breakpoint

create index addresses_by_mailbox on addresses (mailbox_of(email));
--> statement-breakpoint

-- One mailbox admits one member, however many aliases it has.
create function domain_admits(into_group uuid, member uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from groups join addresses mine on split_part(mine.email, '@', 2) = email_domain
    where groups.id = into_group and mine.user_id = member and not exists (
      select from addresses theirs join memberships using (user_id)
      where mailbox_of(theirs.email) = mailbox_of(mine.email) and user_id <> member and group_id = into_group));
end $$;
--> statement-breakpoint

-- Earlier removals hold the hash of an address, and later ones that of its mailbox.
create or replace function was_removed(from_group uuid, member uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from addresses join removed_addresses on address_hash in (hash_text(email), hash_text(mailbox_of(email)))
    where user_id = member and group_id = from_group);
end $$;
--> statement-breakpoint

create function accounts_of_mailbox(address text) returns uuid[] language sql stable
return array(select user_id from addresses where mailbox_of(email) = mailbox_of(clean_address(address)));
--> statement-breakpoint

-- The given address, and every other on an account of the same mailbox.
create or replace function hashes_of_person(address text) returns setof text language sql stable as $$
  select distinct hash_text(form)
  from (
    select clean_address(address)
    union select email from addresses where user_id = any (accounts_of_mailbox(address))
  ) known (email), unnest(array[email, mailbox_of(email)]) form
$$;
--> statement-breakpoint

create or replace function remove_member(from_group uuid, address text) returns text language plpgsql as $$
declare
  accounts uuid[] := accounts_of_mailbox(address);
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
--> statement-breakpoint

create or replace function check_new_note() returns trigger language plpgsql as $$
declare
  meeting meetings;
begin
  new.invitee_email := clean_address(new.invitee_email);

  if new.meeting_id is null then
    if new.receiver_id is not null then
      perform refuse('note_needs_meeting', 'a note to a member needs a meeting');
    end if;
    perform lock_members(new.sender_id);
    if exists (
      select from addresses where user_id = new.sender_id and mailbox_of(email) = mailbox_of(new.invitee_email)) then
      perform refuse('no_self_thank', 'nobody thanks themselves');
    end if;
  else
    select * into meeting from meetings where id = new.meeting_id;
    if not found then
      perform refuse('note_needs_meeting', 'there is no such meeting');
    end if;
    new.receiver_id := coalesce(new.receiver_id, meeting.helper_id);
    if (new.sender_id, new.receiver_id) <> (meeting.receiver_id, meeting.helper_id) then
      perform refuse('receiver_thanks_helper', 'a note goes from the person helped to the helper');
    end if;
    if meeting.status <> 'done' then
      perform refuse('thank_when_done', 'a meeting is thanked for once it is done');
    end if;
    perform lock_members(new.sender_id, new.receiver_id);
  end if;

  new.self_reported := new.meeting_id is null or meeting.source = 'past';
  if new.self_reported and meeting.note_id is null then
    perform refuse_within('one_past_note_a_month', (
      select max(created_at) from notes
      where sender_id = new.sender_id and self_reported and created_at > now() - interval '720 hours'
        and (receiver_id = new.receiver_id
          or mailbox_of(invitee_email) = mailbox_of(new.invitee_email)
          or invitee_email in (select email from users where id = new.receiver_id))), '720 hours');
    perform refuse_within('five_past_notes_a_day', (
      select created_at from notes
      where sender_id = new.sender_id and self_reported and created_at > now() - interval '24 hours'
      order by created_at desc offset 4 limit 1), '24 hours');
  end if;
  return new;
end $$;
--> statement-breakpoint

-- Whether the member holds another such note from this sender, written within 30 days of it.
create function repeats_thanks(note notes, member uuid) returns boolean language sql stable
return exists (
  select from notes held
  where held.sender_id = note.sender_id and held.receiver_id = member and held.self_reported and held.id <> note.id
    and held.created_at > note.created_at - interval '720 hours'
    and held.created_at < note.created_at + interval '720 hours');
--> statement-breakpoint

-- Refusing the note as it is sent would tell its sender whose address that is.
create function check_repeated_claim() returns trigger language plpgsql as $$
begin
  perform from users where id = new.receiver_id and deleted_at is null;
  if found and repeats_thanks(new, new.receiver_id) then
    perform refuse('one_claim_a_month', 'this member holds a note that the sender wrote within 30 days of this one');
  end if;
  return new;
end $$;
--> statement-breakpoint

create trigger check_repeated_claim before update of receiver_id on notes
for each row when (old.receiver_id is null and new.receiver_id is not null)
execute function check_repeated_claim();
--> statement-breakpoint

-- The account is emptied before it takes its waiting notes, which no claim's rule may refuse.
create or replace function delete_account(address text) returns text language plpgsql as $$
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
  delete from rate_counters where subject in (select hash_text(key) from unnest(emails || member::text) key);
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
--> statement-breakpoint

-- For tags typed in the console. Decomposing first lets lower() reach accented Latin
-- letters in a database with the C locale.
create function clean_tag(tag text) returns text language sql stable strict
return normalize(btrim(regexp_replace(lower(normalize(tag, nfd)), '[\t\n\r \u00a0]+', ' ', 'g')), nfc);
--> statement-breakpoint

create function canonical_tag() returns trigger language plpgsql as $$
begin
  new.tag := clean_tag(new.tag);
  return new;
end $$;
--> statement-breakpoint

-- Triggers fire in the order of their names, so these come before the checks and counts.
create trigger canonical_tag before insert or update of tag on skills
for each row execute function canonical_tag();
--> statement-breakpoint

create trigger canonical_tag before insert or update of tag on endorsements
for each row execute function canonical_tag();
--> statement-breakpoint

create function canonical_tags() returns trigger language plpgsql as $$
begin
  new.tags := array(
    select clean_tag(tag) from unnest(new.tags) with ordinality typed (tag, place)
    group by 1 order by min(place));
  return new;
end $$;
--> statement-breakpoint

create trigger canonical_tags before insert or update of tags on queries
for each row execute function canonical_tags();
--> statement-breakpoint

-- Anything but a bare domain would match no address, and nobody would be told.
create function require_one_domain() returns trigger language plpgsql as $$
begin
  if new.email_domain ~ '[\s,;:/@*]|^\.|\.$' then
    perform refuse('one_domain', 'email_domain takes one whole domain, like harbor.example');
  end if;
  return new;
end $$;
--> statement-breakpoint

create trigger require_one_domain before insert or update of email_domain on groups
for each row execute function require_one_domain();
