import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create(() => false);

const setReducedMotion = (reduced: boolean) => useReducedMotion.setState(reduced);
void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
