create function clean_address(address text) returns text language sql immutable strict
return lower(btrim(replace(normalize(address, nfkc), '。', '.')));
--> statement-breakpoint

create function clean_sign_in_address() returns trigger language plpgsql as $$
begin
  new.email := clean_address(new.email);
  return new;
end $$;
--> statement-breakpoint

create trigger clean_sign_in_address before insert or update of email on users
for each row execute function clean_sign_in_address();
--> statement-breakpoint

-- The primary key of `addresses` is what keeps one mailbox to one account.
create function register_sign_in_address() returns trigger language plpgsql as $$
begin
  insert into addresses (email, user_id)
  select new.email, new.id
  where not exists (select from addresses where email = new.email and user_id = new.id);
  return null;
end $$;
--> statement-breakpoint

create trigger register_sign_in_address after insert or update of email on users
for each row when (new.email is not null) execute function register_sign_in_address();
--> statement-breakpoint

create function require_room_for_address(member uuid) returns void language plpgsql as $$
begin
  if (select count(*) from addresses where user_id = member) >= 5 then
    perform refuse('five_addresses', 'an account holds at most five addresses');
  end if;
end $$;
--> statement-breakpoint

create function check_new_address() returns trigger language plpgsql as $$
begin
  perform lock_account(new.user_id);
  perform require_room_for_address(new.user_id);
  return new;
end $$;
--> statement-breakpoint

create trigger check_new_address before insert on addresses
for each row execute function check_new_address();
--> statement-breakpoint

create function queue_link_mail() returns trigger language plpgsql as $$
begin
  insert into mail_queue (kind, link_id) values ('link', new.id);
  return null;
end $$;
--> statement-breakpoint

create trigger queue_link_mail after insert on links
for each row execute function queue_link_mail();
--> statement-breakpoint

create function announce_sign_out() returns trigger language plpgsql as $$
begin
  perform announce('signed_out', array[old.user_id], null, jsonb_build_object('session_id', old.id));
  return null;
end $$;
--> statement-breakpoint

create trigger announce_sign_out after delete on sessions
for each row execute function announce_sign_out();
