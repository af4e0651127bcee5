import { AccessibilityInfo } from 'react-native';
import { createStore } from '../storage/store.js';
import { useStore } from './useStore.js';

const isReduced = createStore(false);
AccessibilityInfo.isReduceMotionEnabled().then(isReduced.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', isReduced.set);

export const useReducedMotion = () => useStore(isReduced);
