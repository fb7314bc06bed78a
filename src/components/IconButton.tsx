import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/src/theme/metrics';
import type { SymbolName } from '@/src/theme/symbols';

import { Icon } from './Icon';
import { TapArea, type TapAreaProps } from './TapArea';

interface IconButtonProps extends Omit<TapAreaProps, 'children'> {
  icon: SymbolName;
  color: string;
}

/** A bare symbol in a full-size touch target. */
export function IconButton({ icon, color, style, ...tapAreaProps }: IconButtonProps) {
  return (
    <TapArea {...tapAreaProps} style={[styles.button, style]}>
      <Icon name={icon} size={19} color={color} />
    </TapArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
