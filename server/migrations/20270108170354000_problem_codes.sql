-- Problems are kept as codes, so that an app can word them in its own language.
alter table imports add column problem_values jsonb;

create temporary table sentences (code, sentence) on commit drop as values
  ('empty', 'The file is empty'),
  ('noAudio', 'The file is damaged, incomplete, copy-protected or not audio'),
  ('needsFfmpeg', 'The file is damaged, or of a kind that needs ffmpeg installed'),
  ('ffmpegFailed', 'ffmpeg stopped while reading the file'),
  ('notAFile', 'This is a pipe or a device, not a file'),
  ('stalled', 'The disk stopped answering'),
  ('loop', 'This link leads round in a circle'),
  ('brokenLink', 'This link leads to nothing'),
  ('foreignLink', 'This link leads to something other than this folder’s music'),
  ('noMusic', 'The folder has no music in it now. Is its disk connected?'),
  ('hugePlaylist', 'The playlist has more than 20000 tracks or 4 MB'),
  ('hugeLyrics', 'The lyrics file is larger than 128 KB'),
  ('scanFailed', 'The scan stopped on an error. The server’s log has the details'),
  ('noPermission', 'Woodnote has no permission to read it'),
  ('notFound', 'It was not found. Is its disk connected?'),
  ('notAFolder', 'This is not a folder'),
  ('diskError', 'The disk reported an error');

-- Any other, such as a name that is not UTF-8, is for the next scan to judge.
delete from scan_problems where not exists (select from sentences where starts_with(reason, sentence));
update scan_problems set reason = concat_ws(' ', code, substring(reason from '\((.*)\)'))
  from sentences where starts_with(reason, sentence);
update folder_scans set unavailable_reason = concat_ws(' ', code, substring(unavailable_reason from '\((.*)\)'))
  from sentences where starts_with(unavailable_reason, sentence);
