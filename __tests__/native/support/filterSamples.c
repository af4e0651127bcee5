// Filters stereo floats from stdin to stdout, all of the left channel first.
// Arguments: sample rate, frames, frames a block, gain, gain from halfway, Q, then each band's centre and gain.
#include <stdio.h>
#include <stdlib.h>

#include "SoundFilter.h"

int main(int count, char **words) {
  if (count != 7 + 2 * SOUND_BANDS) return 1;
  size_t frames = atol(words[2]), blockFrames = atol(words[3]);
  SoundSettings settings = {.gainDb = atof(words[4]), .bandQ = atof(words[6])};
  for (int band = 0; band < SOUND_BANDS; band++) {
    settings.centresHz[band] = atof(words[7 + 2 * band]);
    settings.gainsDb[band] = atof(words[8 + 2 * band]);
  }
  float *samples = malloc(2 * frames * sizeof(float));
  if (fread(samples, sizeof(float), 2 * frames, stdin) != 2 * frames) return 1;

  SoundFilter filter;
  soundFilterStart(&filter, atof(words[1]), &settings);
  settings.gainDb = atof(words[5]);
  for (size_t start = 0; start < frames; start += blockFrames) {
    if (start >= frames / 2) soundFilterChange(&filter, &settings);
    float *channels[] = {samples + start, samples + frames + start};
    soundFilterProcess(&filter, channels, 2, frames - start < blockFrames ? frames - start : blockFrames);
  }
  fwrite(samples, sizeof(float), 2 * frames, stdout);
  free(samples);
  return 0;
}
