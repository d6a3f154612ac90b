create function queue_link_mail() returns trigger language plpgsql as $$
begin
  insert into mail_queue (kind, link_id) values ('link', new.id);
  return null;
end $$;

create trigger queue_link_mail after insert on links
for each row execute function queue_link_mail();

create function announce_sign_out() returns trigger language plpgsql as $$
begin
  perform announce('signed_out', array[old.user_id], null, jsonb_build_object('session_id', old.id));
  return null;
end $$;

create trigger announce_sign_out after delete on sessions
for each row execute function announce_sign_out();
