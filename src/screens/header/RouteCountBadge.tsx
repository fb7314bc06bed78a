import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { useColors } from '@/src/theme/colors';

const SIZE = 22;

export function RouteCountBadge({ routeCount }: { routeCount: number }) {
  const { accent } = useColors().tints;
  return (
    <View style={[styles.badge, { backgroundColor: accent.fill }]}>
      <AppText variant="value" color={accent.text} isNumeric>
        {routeCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
  },
});
