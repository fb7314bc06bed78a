import { useEffect, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/**
 * Takes focus when it mounts, with its text selected. On iOS, `selectTextOnFocus` applies to the
 * `focus` command but not to `autoFocus`.
 */
export function PreselectedTextInput(props: TextInputProps) {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => inputRef.current?.focus(), []);
  return <TextInput ref={inputRef} selectTextOnFocus {...props} />;
}
