import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

import { TextField } from '@/src/components/TextField';

interface SheetTextFieldProps extends ComponentProps<typeof TextField> {
  /** Receives the field's offset within its parent on focus, and undefined on blur. */
  onFocusChange: (offset: number | undefined) => void;
}

export function SheetTextField({ onFocusChange, ...fieldProps }: SheetTextFieldProps) {
  const offsetRef = useRef(0);
  return (
    <View
      onLayout={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.layout.y;
      }}
    >
      <TextField
        InputComponent={BottomSheetTextInput}
        onFocus={() => onFocusChange(offsetRef.current)}
        onBlur={() => onFocusChange(undefined)}
        {...fieldProps}
      />
    </View>
  );
}
