-- Values that lists would otherwise work out for every row of every page.

-- Declared immutable, as a generated column needs: no setting changes how these types print.
create function as_person(id uuid, name text, photo_url text, deleted_at timestamptz)
returns json language sql immutable
return case when deleted_at is null
  then json_build_object('kind', 'member', 'id', id, 'name', name, 'photo_url', photo_url)
  else '{"kind": "former", "id": null, "name": null, "photo_url": null}' end;
--> statement-breakpoint

alter table users add column person json
generated always as (as_person(id, name, photo_url, deleted_at)) stored not null;
--> statement-breakpoint

alter table groups add column folded text
generated always as (fold(name || chr(10) || coalesce(email_domain, ''))) stored not null;
--> statement-breakpoint

create index groups_by_name on groups (folded collate "C", id);
--> statement-breakpoint

create index groups_by_domain on groups (email_domain);
--> statement-breakpoint

-- Room on each page lets a change of points leave the word index alone.
alter table search_entries set (fillfactor = 85), add column points integer default 0 not null;
--> statement-breakpoint

update search_entries set points = users.points from users where id = user_id;
--> statement-breakpoint

create or replace function index_member(member_id uuid) returns void language plpgsql as $$
declare
  member users;
begin
  select * into member from users where id = member_id for no key update;
  if member.name <> '' then
    insert into search_entries (user_id, words, points) values (member.id, search_words(member), member.points)
    on conflict (user_id) do update set words = excluded.words
    where search_entries.words <> excluded.words;
  else
    delete from search_entries where user_id = member_id;
  end if;
end $$;
--> statement-breakpoint

create function index_points() returns trigger language plpgsql as $$
begin
  update search_entries set points = new.points where user_id = new.id;
  return null;
end $$;
--> statement-breakpoint

create trigger index_points after update of points on users
for each row when (old.points <> new.points) execute function index_points();
