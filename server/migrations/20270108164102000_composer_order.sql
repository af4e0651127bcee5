alter table tag_totals add column sort_tag text;
