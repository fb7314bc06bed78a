import { useMemo, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { OPACITIES } from '@/src/theme/metrics';
import { useStableCallback } from '@/src/utils/useStableCallback';

const MAX_TAP_DURATION_MS = 10_000;
const MAX_TAP_DISTANCE = 20;

export interface TapAreaProps extends ViewProps {
  accessibilityLabel: string;
  onTap: () => void;
  isDisabled?: boolean;
  /** Dims while pressed or disabled. Turn off around glass, which does not render when translucent. */
  isDimmable?: boolean;
}

/**
 * The base of every tappable control. `Pressable` is not used, because on iOS any activating
 * gesture, such as a finger on a key or a knob, cancels its touch.
 */
export function TapArea({
  onTap,
  isDisabled = false,
  isDimmable = true,
  accessibilityRole = 'button',
  style,
  ...viewProps
}: TapAreaProps) {
  const [isPressed, setIsPressed] = useState(false);
  const handleTap = useStableCallback(() => {
    if (!isDisabled) onTap();
  });

  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(MAX_TAP_DURATION_MS)
        .maxDistance(MAX_TAP_DISTANCE)
        .onBegin(() => setIsPressed(true))
        .onFinalize((_event, isRecognized) => {
          setIsPressed(false);
          if (isRecognized) handleTap();
        }),
    [handleTap],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        accessible
        accessibilityRole={accessibilityRole}
        aria-disabled={isDisabled}
        onAccessibilityTap={handleTap}
        {...viewProps}
        style={[
          style,
          isDimmable && isPressed && { opacity: OPACITIES.pressed },
          isDimmable && isDisabled && { opacity: OPACITIES.disabled },
        ]}
      />
    </GestureDetector>
  );
}
