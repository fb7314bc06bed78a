import type { ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/src/theme/metrics';

/** Styles a full-size touch target that takes only `visibleHeight` in the layout. */
export function getTouchTargetStyle(visibleHeight: number): ViewStyle {
  const overhang = Math.max(0, (MIN_TOUCH_SIZE - visibleHeight) / 2);
  return { paddingVertical: overhang, marginVertical: -overhang };
}
