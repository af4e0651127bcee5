import { useMark } from './useMark.js';

export const useLiked = track => useMark({ track }, 'liked')[0];
