alter table track_analysis
  -- The ANALYSIS_VERSION that last had its turn. A row of an older one serves while its track waits.
  add version smallint not null default 1,
  -- The highest sample of any channel, in dBFS.
  add track_peak_db real,
  -- Null until every track of the album that has a loudness has a peak too.
  add album_peak_db real,
  -- A byte for each equal part of the track: its level, with 255 for the loudest.
  add outline bytea;
