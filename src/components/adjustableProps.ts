import type { ViewProps } from 'react-native';

interface AdjustableOptions {
  label: string;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
  /** Further VoiceOver actions, keyed by the label that VoiceOver reads. */
  customActions?: Record<string, () => void>;
}

/** View props for a control that VoiceOver users adjust by swiping up and down. */
export function getAdjustableProps({
  label,
  valueText,
  onStep,
  customActions = {},
}: AdjustableOptions): ViewProps {
  const handlers: Record<string, () => void> = {
    increment: () => onStep(1),
    decrement: () => onStep(-1),
    ...customActions,
  };
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    'aria-valuetext': valueText,
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      ...Object.keys(customActions).map((name) => ({ name, label: name })),
    ],
    onAccessibilityAction: ({ nativeEvent }) => handlers[nativeEvent.actionName]?.(),
  };
}
