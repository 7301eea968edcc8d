import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create(() => false);

const setReducedMotion = (isReduced: boolean) => useReducedMotion.setState(isReduced);
void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
