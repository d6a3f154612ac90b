-- A closing + or # stays with its word, so that c++ and c# are not c.
create function split_words(folded text) returns setof text language sql immutable as $$
  select word
  from regexp_split_to_table(folded,
    '[\t\n\r -"$-*,-/:-@[-`{-~¡«·»¿\u060c\u061b\u061f\u0964\u2010-\u205e\u3001\u3002\u3008-\u3011\u30fb\u2190-\u2bff\U0001f000-\U0001faff]+|(?<![a-z+#])[+#]+|[+#]+(?=[a-z])') word
  where word <> ''
$$;

-- Thai, Lao, Tibetan, Myanmar, Khmer, kana, Han, and Hangul, whose names have no spaces.
create function has_unspaced_script(folded text) returns boolean language sql immutable
return folded ~ '[\u0e00-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\U00020000-\U0003ffff]';

-- A query word matches the start of an entry. Where a script has no spaces, an entry
-- starts at every character. Filters are entries that begin with a colon, as no word can.
create function search_words(member users) returns tsvector language plpgsql stable as $$
declare
  tags text[] := array(select fold(tag) from skills where user_id = member.id);
  folded_name text := fold(member.name);
  folded text := concat_ws(' ', folded_name, fold(member.headline), fold(member.city),
    array_to_string(tags, ' '),
    case when has_unspaced_script(folded_name) then replace(folded_name, ' ', '') end);
begin
  return array_to_tsvector(array(
    select left(substr(word, start), 100)
    from split_words(folded || ' ' || replace(folded, '''', '')) word,
      generate_series(1, case when has_unspaced_script(word) then length(word) else 1 end) start
    where start = 1 or has_unspaced_script(substr(word, start - 1, 2))
    union select left(':skill ' || tag, 400) from unnest(tags) tag
    union select left(':city ' || fold(member.city), 400)
    union select ':group ' || group_id from memberships where user_id = member.id));
end $$;

create function search_term(entry text, suffix text default '') returns text language sql immutable strict
return '''' || replace(replace(left(entry, 400), '\', '\\'), '''', '''''') || '''' || suffix;

-- Null when nothing narrows the search. Text with no word in it matches nobody.
create function search_query(words text, skill text, city text, any_group uuid[])
returns tsquery language plpgsql immutable as $$
declare
  starts text := (select string_agg(search_term(left(word, 100), ':*'), ' & ') from split_words(fold(words)) word);
  groups text := (select string_agg(search_term(':group ' || id), ' | ') from unnest(any_group) id);
begin
  if (words <> '' and starts is null) or cardinality(any_group) = 0 then
    return search_term(':nobody')::tsquery;
  end if;
  return nullif(concat_ws(' & ', starts, '(' || groups || ')',
    search_term(':skill ' || nullif(fold(skill), '')),
    search_term(':city ' || nullif(fold(city), ''))), '')::tsquery;
end $$;

create function index_member(member_id uuid) returns void language plpgsql as $$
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

create function index_user_row() returns trigger language plpgsql as $$
begin
  perform index_member(new.id);
  return null;
end $$;

create trigger index_user_row after insert or update of name, headline, city on users
for each row execute function index_user_row();

create function index_row_owner() returns trigger language plpgsql as $$
begin
  perform index_member(id) from (select old.user_id union select new.user_id) owners (id) where id is not null;
  return null;
end $$;

create trigger index_row_owner after insert or delete or update of user_id, tag on skills
for each row execute function index_row_owner();

create trigger index_row_owner after insert or delete or update of user_id, group_id on memberships
for each row execute function index_row_owner();

create function index_points() returns trigger language plpgsql as $$
begin
  update search_entries set points = new.points where user_id = new.id;
  return null;
end $$;

create trigger index_points after update of points on users
for each row when (old.points <> new.points) execute function index_points();
