-- Text with case, accents, width and keyboard differences taken out. The tables are
-- spelled out because lower() knows only ASCII in a database with the C locale.
create function fold(input text) returns text language plpgsql immutable strict as $$
declare
  folded text;
begin
  if octet_length(input) = length(input) then
    return lower(input collate "C");
  end if;
  -- Accents, Hebrew and Arabic vowel marks, and invisible formatting
  folded := lower(regexp_replace(normalize(replace(input, '´', ''''), nfkd),
    '[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]',
    '', 'g') collate "C");
  if octet_length(folded) = length(folded) then
    return folded;
  end if;
  -- Latin letters with no accent to strip
  folded := translate(folded,
    'ØøŁłĐđÐðĦħŦŧıÆŒÞẞƏŊƐƆƁƊƘƳ',
    'oollddddhhttiæœþßəŋɛɔɓɗƙƴ');
  -- Greek
  folded := translate(folded,
    'ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩς',
    'αβγδεζηθικλμνξοπρστυφχψωσ');
  -- Cyrillic
  folded := translate(folded,
    'ЂЄЅІЈЉЊЋЏАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯҐҒҔҖҘҚҜҞҠҢҤҦҨҪҬҮҰҲҴҶҸҺҼҾӘӨӔ',
    'ђєѕіјљњћџабвгдежзиклмнопрстуфхцчшщъыьэюяґғҕҗҙқҝҟҡңҥҧҩҫҭүұҳҵҷҹһҽҿәөӕ');
  -- Armenian
  folded := translate(folded,
    'ԱԲԳԴԵԶԷԸԹԺԻԼԽԾԿՀՁՂՃՄՅՆՇՈՉՊՋՌՍՎՏՐՑՒՓՔՕՖ',
    'աբգդեզէըթժիլխծկհձղճմյնշոչպջռսվտրցւփքօֆ');
  -- Katakana to hiragana
  folded := translate(folded,
    'ァアィイゥウェエォオカキクケコサシスセソタチッツテトナニヌネノハヒフヘホマミムメモャヤュユョヨラリルレロヮワヰヱヲンヵヶ',
    'ぁあぃいぅうぇえぉおかきくけこさしすせそたちっつてとなにぬねのはひふへほまみむめもゃやゅゆょよらりるれろゎわゐゑをんゕゖ');
  -- Persian and Arabic keyboards differ in yeh, kaf, teh marbuta and digits.
  folded := translate(folded,
    U&'\06cc\0649\06a9\0629' || U&'\0660\0661\0662\0663\0664\0665\0666\0667\0668\0669'
      || U&'\06f0\06f1\06f2\06f3\06f4\06f5\06f6\06f7\06f8\06f9',
    U&'\064a\064a\0643\0647' || '01234567890123456789');
  folded := translate(folded, '‘’ʼʻ“”‐‒–—−', '''''''''""-----');
  folded := replace(replace(replace(replace(folded, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th');
  return normalize(folded, nfc);
end $$;
--> statement-breakpoint

-- A closing + or # stays with its word, so that c++ and c# are not c.
create function split_words(folded text) returns setof text language sql immutable as $$
  select word
  from regexp_split_to_table(folded,
    '[\t\n\r -"$-*,-/:-@[-`{-~¡«·»¿\u060c\u061b\u061f\u0964\u2010-\u205e\u3001\u3002\u3008-\u3011\u30fb\u2190-\u2bff\U0001f000-\U0001faff]+|(?<![a-z+#])[+#]+|[+#]+(?=[a-z])') word
  where word <> ''
$$;
--> statement-breakpoint

-- Thai, Lao, Tibetan, Myanmar, Khmer, kana, Han, and Hangul, whose names have no spaces.
create function has_unspaced_script(folded text) returns boolean language sql immutable
return folded ~ '[\u0e00-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\U00020000-\U0003ffff]';
--> statement-breakpoint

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
--> statement-breakpoint

create function search_term(entry text, suffix text default '') returns text language sql immutable strict
return '''' || replace(replace(left(entry, 400), '\', '\\'), '''', '''''') || '''' || suffix;
--> statement-breakpoint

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
--> statement-breakpoint

create function index_member(member_id uuid) returns void language plpgsql as $$
declare
  member users;
begin
  select * into member from users where id = member_id for no key update;
  if member.name <> '' then
    insert into search_entries (user_id, words) values (member.id, search_words(member))
    on conflict (user_id) do update set words = excluded.words
    where search_entries.words <> excluded.words;
  else
    delete from search_entries where user_id = member_id;
  end if;
end $$;
--> statement-breakpoint

create function index_user_row() returns trigger language plpgsql as $$
begin
  perform index_member(new.id);
  return null;
end $$;
--> statement-breakpoint

create trigger index_user_row after insert or update of name, headline, city on users
for each row execute function index_user_row();
--> statement-breakpoint

create function index_row_owner() returns trigger language plpgsql as $$
begin
  perform index_member(id) from (select old.user_id union select new.user_id) owners (id) where id is not null;
  return null;
end $$;
--> statement-breakpoint

create trigger index_row_owner after insert or delete or update of user_id, tag on skills
for each row execute function index_row_owner();
--> statement-breakpoint

create trigger index_row_owner after insert or delete or update of user_id, group_id on memberships
for each row execute function index_row_owner();
