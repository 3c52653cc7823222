import { Linking } from 'react-native';

/** Gives the link that launched the app, if any, and every later one. */
export async function watchLinks(onLink: (url: string) => void) {
  Linking.addEventListener('url', ({ url }) => onLink(url));
  const first = await Linking.getInitialURL().catch(() => null);
  if (first) onLink(first);
}
