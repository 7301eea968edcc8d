import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { getServices } from '../core/services';

export const getAppVersion = (): string => Constants.expoConfig?.version ?? '';

export const getSupportEmail = (): string => getServices().config.supportEmail;

export const openSupportEmail = () => openURL(`mailto:${getSupportEmail()}`);
