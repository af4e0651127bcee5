export const MONO_OR_STEREO = 'aformat=channel_layouts=mono|stereo';
export const ORDINARY_RATES = 'aformat=sample_rates=44100|48000';
export const HIGH_RATES = 'aformat=sample_rates=44100|48000|88200|96000';
// Unlike ffmpeg's own upmix, this keeps the level of a mono track.
export const ALWAYS_STEREO = 'pan=stereo|FL=FL+FC|FR=FR+FC';
