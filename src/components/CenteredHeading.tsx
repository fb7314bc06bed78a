import {
  StyleSheet,
  View,
  type AccessibilityRole,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/src/theme/metrics';

import { AppText } from './AppText';

interface CenteredHeadingProps {
  title: string;
  message?: string;
  titleRole?: AccessibilityRole;
  style?: StyleProp<ViewStyle>;
}

/** A title above an optional message. */
export function CenteredHeading({ title, message, titleRole, style }: CenteredHeadingProps) {
  return (
    <View style={[styles.heading, style]}>
      <AppText variant="headline" accessibilityRole={titleRole} isCentered isScalable>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="footnote" isSecondary isCentered isScalable>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.tight } });
