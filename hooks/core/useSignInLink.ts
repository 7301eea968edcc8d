import { useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { subscribeWhenLoaded } from './subscribeWhenLoaded';

/** Sign-in links are single-use, but native keeps reporting the launch URL. */
let handledLink: string | null = null;

/** Calls `onLink` once for each email sign-in link that opens the app. */
export function useSignInLink(onLink: (link: string) => unknown): void {
  const url = useLinkingURL();
  const handleLink = useEffectEvent((link: string) => {
    handledLink = link;
    onLink(link);
  });
  useEffect(
    () =>
      subscribeWhenLoaded(({ account }) => {
        if (url && url !== handledLink && account.isSignInLink(url)) handleLink(url);
      }),
    [url],
  );
}
