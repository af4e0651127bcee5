create table saved_waves (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  name text not null,
  settings json not null,
  updated_at timestamptz(3) not null default now(),
  primary key (user_id, id)
);

-- What a wave leaves out by default, and this user has let in.
create table wave_let_ins (
  user_id uuid not null references users on delete cascade,
  kind text not null,
  primary key (user_id, kind)
);

-- Other apps get a list for each mood and each saved wave. Its id is the mood, or the saved wave's id.
alter table wave_playlists rename mood to id;
alter table wave_playlists add saved_wave_id uuid,
  add foreign key (user_id, saved_wave_id) references saved_waves on delete cascade;
