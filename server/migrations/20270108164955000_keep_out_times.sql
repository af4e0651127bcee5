-- When it was last kept out, so that an older choice from a device that was offline cannot let it back in.
alter table wave_keep_outs add at timestamptz not null default now();
