-- False for a Sonos player that follows another, in a pair or a group.
alter table speakers add takes_commands boolean not null default true;

-- What the conversion does to the sound: a gain, or a lower sample rate.
alter table speaker_links add changes jsonb not null default '{}';
