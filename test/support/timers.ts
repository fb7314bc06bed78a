import { act } from '@testing-library/react-native';

export function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}
