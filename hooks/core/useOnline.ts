import { create } from 'zustand';
import { getServices } from './services';

export const useOnline = create(() => true);

export const startWatchingNetwork = () =>
  getServices().watchOnline((isOnline) => useOnline.setState(isOnline));
