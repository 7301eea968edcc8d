import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { PATHS } from '@/constants/paths';
import { resolveDeletionLink } from '@/domain/privacy/deletionLink';
import { getServices } from '@/hooks/core/services';
import type { Routes } from '@/types/navigation';

export function createLinking(): LinkingOptions<Routes> {
  const { webUrl, firebase } = getServices().config;
  return {
    prefixes: [createURL('/'), webUrl, `https://${firebase.authDomain}`],
    config: PATHS,
    getStateFromPath: (path, config) => getStateFromPath(resolveDeletionLink(path), config),
  };
}
