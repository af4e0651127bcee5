-- Since when an imported playlist has been hidden for want of its file.
alter table playlists add missing_since timestamptz;
