import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/src/components/Pill';
import { useLayout } from '@/src/layout/LayoutContext';
import { MIN_TOUCH_SIZE } from '@/src/theme/metrics';

import { panelStyles } from '../panelStyles';

const MIN_WIDTH_FOR_BOTH_PAGES = 620;

interface OscillatorRowProps {
  partialsPage: ReactNode;
  envelopePage: ReactNode;
}

/** An oscillator's controls in one low row, split into two pages when the window is narrow. */
export function OscillatorRow({ partialsPage, envelopePage }: OscillatorRowProps) {
  const isPaged = useLayout().width < MIN_WIDTH_FOR_BOTH_PAGES;
  const [isEnvelopeSelected, setIsEnvelopeSelected] = useState(false);

  return (
    <View style={panelStyles.row}>
      {(!isPaged || !isEnvelopeSelected) && partialsPage}
      {(!isPaged || isEnvelopeSelected) && envelopePage}
      {isPaged && (
        <Pill
          label={isEnvelopeSelected ? 'Show partials and tuning' : 'Show envelope'}
          icon={isEnvelopeSelected ? 'chevron.left' : 'chevron.right'}
          isIconOnly
          height={MIN_TOUCH_SIZE}
          onTap={() => setIsEnvelopeSelected(!isEnvelopeSelected)}
          style={styles.pageButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pageButton: { alignSelf: 'center' } });
