-- A small network with a row in every table. docs/operator.md's recipes name these rows.
insert into groups (name, kind, email_domain, invite_code) values
  ('Harbor Labs', 'company', 'harbor.example', 'TIDE-7Q4M');

insert into users (email, name, city, lat) values
  ('ana@harbor.example', 'Ana Peña', 'São Paulo', -23.550519999999999),
  ('ben@harbor.example', 'Ben O''Neil', 'Cork', null),
  ('chen@harbor.example', '陈静', '上海', null),
  ('dara@harbor.example', 'Dara "D" \ Lee', '', null),
  ('gone@harbor.example', 'Gone Soon', '', null);
create temporary view people as select split_part(email, '@', 1) as who, id from users;
create function pg_temp.id_of(text) returns uuid language sql
as 'select id from people where who = $1';

insert into memberships (user_id, group_id) select users.id, groups.id from users, groups;
insert into skills (user_id, tag) select id, tag from users, unnest(array['c++', 'public speaking']) tag;
insert into photos (user_id, key, image) values (pg_temp.id_of('ana'), 'ana', '\x00ff0a5c');

insert into sessions (token_hash, user_id, last_used_at)
values (hash_text('ana-session'), pg_temp.id_of('ana'), '2999-01-01');
insert into device_tokens (token, user_id, platform) values ('device', pg_temp.id_of('ana'), 'ios');
insert into links (purpose, email, expires_at) values ('sign_in', 'new@harbor.example', '2999-01-01');
select issue_unsubscribe_token('ana@harbor.example', 'ana-unsubscribes');

insert into meetings (receiver_id, helper_id, proposed_times)
select pg_temp.id_of('ana'), id, array[now() - interval '2 days', now() - interval '1 day']
from people where who in ('ben', 'chen', 'gone');
insert into messages (thread_id, sender_id, text)
select thread_id, receiver_id, E'Two lines,\r\na tab\t, a separator \u2028 and 🎉' from meetings;
update meetings set status = 'accepted', scheduled_at = proposed_times[1];
update meetings set status = 'done';

insert into notes (id, meeting_id, sender_id, text)
select '5f0c7a52-3b1e-4c8a-9d47-6e2f1a9b8c30', id, receiver_id, 'Thank you for the rehearsal of my talk.'
from meetings where helper_id = pg_temp.id_of('ben');
insert into notes (meeting_id, sender_id, text)
select id, receiver_id, 'Thank you for an hour of your time.' from meetings where note_id is null;
insert into notes (sender_id, invitee_email, invitee_name, text, met_on)
values (pg_temp.id_of('ben'), 'eli@elsewhere.example', 'Eli', 'Thank you for that coffee last year.', '2024-02-29');
insert into endorsements (note_id, tag) select id, 'public speaking' from notes;

insert into queries (id, author_id, title, tags)
values ('9a4d2e61-7c5f-4b03-8e19-2d6b0f3a7c54', pg_temp.id_of('dara'), 'Who knows visa rules?', array['a, "b"', 'NULL']);
insert into offers (query_id, user_id) select id, pg_temp.id_of('ana') from queries;
insert into meetings (receiver_id, helper_id, source, query_id)
select author_id, pg_temp.id_of('ana'), 'query', id from queries;

insert into intros (introducer_id, receiver_id, helper_id, message)
values (pg_temp.id_of('ana'), pg_temp.id_of('dara'), pg_temp.id_of('ben'), 'You two should talk.');
insert into meetings (receiver_id, helper_id, source, intro_id)
select receiver_id, helper_id, 'intro', id from intros;

-- Their meetings could not be made today, and must still survive a restore.
select remove_member(id, 'chen@harbor.example') from groups;
select delete_account('gone@harbor.example');

drop function pg_temp.id_of;
drop view people;
