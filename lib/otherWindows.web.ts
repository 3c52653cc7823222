import { KEY_PREFIX } from '@/storage/slots';

const reload = () => location.reload();

/** Once another tab has saved, this one reloads on its next use, and so never overwrites that work. */
export function followOtherWindows() {
  window.addEventListener('storage', ({ key }) => {
    if (key?.startsWith(KEY_PREFIX)) window.addEventListener('focus', reload);
  });
}
