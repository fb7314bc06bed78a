import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import type { Size } from '@/src/layout/layout';

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  /** Called once the view has a nonzero size. The result must not affect that size. */
  children: (size: Size) => ReactNode;
}

export function MeasuredView({ children, ...viewProps }: MeasuredViewProps) {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const isVisible = width > 0 && height > 0;
    if (isVisible && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return (
    <View {...viewProps} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}
