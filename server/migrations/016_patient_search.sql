-- The suffixes of 3 or more characters of each word, cut to 16. A search word occurs inside a word
-- when it starts one of its suffixes, so a lookup reads only the entries of matching patients. A
-- trigram index reads those of every patient who shares a trigram, and slows as the table grows.
-- The cost keeps the planner from calling the function on each row of a sequential scan.
create function list_word_suffixes(text) returns tsvector
language sql immutable strict parallel safe cost 1000 as $$
  select array_to_tsvector(array(
    select substr(word, generate_series(1, length(word) - 2), 16)
    from (select unnest(string_to_array($1, ' '))) as words (word)
  ))
$$;

-- Without a pending list, which every search would read whole.
create index on patients using gin (list_word_suffixes(search_text)) with (fastupdate = off);
