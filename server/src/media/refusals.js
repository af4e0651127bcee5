import { Refusal, unavailable } from '../errors.js';

// A stall says nothing about the file, so apps should try again.
export const conversionFailed = ({ hung }) =>
  hung
    ? unavailable(
        'The conversion stalled, as when its disk does not answer',
        'conversion_stalled',
      )
    : new Refusal(
        422,
        'conversion_failed',
        'This track could not be converted',
      );

export const noFfmpeg = () =>
  new Refusal(409, 'no_ffmpeg', 'This server has no ffmpeg to cut sound with');
