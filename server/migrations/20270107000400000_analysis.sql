create table track_analysis (
  track_id bigint primary key references tracks on delete cascade,
  -- The sound that was measured. A row with another key than its track is stale.
  audio_key text not null,
  analysed_at timestamptz not null default now(),
  failure text,
  -- Set where the file itself may be fine, such as on a disk that did not answer.
  retry_at timestamptz,
  track_lufs real,
  -- Null until every track of the album has had its turn.
  album_lufs real,
  -- Null where the music has no pulse.
  measured_bpm real,
  -- The measured tempo, halved or doubled where the track's tag says so.
  bpm real,
  bpm_confidence real,
  intro_beat_ms integer,
  outro_beat_ms integer,
  intro_end_ms integer,
  outro_start_ms integer,
  sound_at_start boolean,
  sound_at_end boolean,
  -- Without the encoder's padding, at the rate that ffmpeg decodes the file at.
  frame_count bigint,
  frame_rate integer,
  -- Little-endian 32-bit floats, in the order of FEATURE_NAMES.
  features bytea
);
