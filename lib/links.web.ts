export async function watchLinks(onLink: (url: string) => void) {
  onLink(location.href);
  // Otherwise every reload would open the challenge again.
  history.replaceState(null, '', location.href.replace(/challenge\/.*/i, ''));
}
