import { router } from 'expo-router';
import { destinationOf } from './destinations';

/** Opens a top-level page with only Home beneath it, so that going back never tours old tabs. */
export function switchTo(path) {
  if (path === '/') return router.dismissTo('/');
  if (router.canDismiss()) router.dismissAll();
  router.push(path);
}

/** Back, or up to the page's section when it was opened by a link. */
export function goBack(path = '/') {
  if (router.canGoBack()) return router.back();
  const section = destinationOf(path).path;
  router.replace(section === path ? '/' : section);
}
