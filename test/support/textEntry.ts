import { fireEvent, screen } from '@testing-library/react-native';

import { tapButton } from './gestures';

export function typeText(fieldLabel, text) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

export function submitNumberEntry(text) {
  typeText('Value', text);
  tapButton('Set');
}
