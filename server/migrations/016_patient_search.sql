-- Each search reads the whole pending list, and one insert merges it, so the list is kept short.
create index on patients using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 128);
