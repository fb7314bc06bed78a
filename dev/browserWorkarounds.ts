import { TextInput } from 'react-native';

/** Removes the browser behavior that a device does not have. */
export function applyBrowserWorkarounds(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // A long touch on a key or a knob would open the context menu and cancel the touch.
  window.addEventListener('contextmenu', (event) => {
    if (event.pointerType === 'touch') event.preventDefault();
  });
}
