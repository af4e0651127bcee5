-- What is let back in keeps its row, so that an older keep-out from a device that was offline cannot win.
alter table wave_keep_outs add kept_out boolean not null default true;

-- The import that brought a row, until the listener makes it their own.
alter table wave_keep_outs add import_id uuid;
alter table wave_let_ins add import_id uuid;
alter table saved_waves add import_id uuid;
alter table mood_corrections add import_id uuid;

-- What an import says of the wave that names no track, album or artist. Its saved waves name playlists by `former_id`.
alter table imports add wave_choices json;
alter table import_playlists add former_id text;
