// Standalone only: expo-router keeps global state, so the plug-in must not import this module.
import { router, usePathname } from 'expo-router';

import type { InstrumentNavigation, Overlay } from './navigation';

const OVERLAY_NAMES: readonly Overlay['name'][] = ['partials', 'modulation', 'presets', 'settings'];

export function openOverlayRoute({ name, ...params }: Overlay): void {
  const href = { pathname: `/${name}`, params };
  if (router.canDismiss()) {
    router.replace(href);
  } else {
    router.navigate(href);
  }
}

export function closeOverlayRoute(): void {
  router.dismissTo('/');
}

export function useRouterNavigation(): InstrumentNavigation {
  const pathname = usePathname();
  return {
    overlayName: OVERLAY_NAMES.find((name) => pathname === `/${name}`) ?? null,
    openOverlay: openOverlayRoute,
    closeOverlay: closeOverlayRoute,
  };
}
