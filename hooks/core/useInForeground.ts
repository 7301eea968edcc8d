import { AppState } from 'react-native';
import { create } from 'zustand';

export const useInForeground = create(() => true);

AppState.addEventListener('change', (state) => useInForeground.setState(state !== 'background'));
