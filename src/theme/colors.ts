import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

export type TintName =
  | 'accent'
  | 'osc1'
  | 'osc2'
  | 'noise'
  | 'modulation'
  | 'delay'
  | 'inactive'
  | 'success'
  | 'warning'
  | 'destructive';

export interface Tint {
  /** Arcs, bars and icons. */
  solid: string;
  /** Text, with a contrast of at least 4.5 on a card and on `fill`. */
  text: string;
  /** The background of a selected control. */
  fill: string;
  /** The background of a notice, and the empty part of a bar. */
  faint: string;
}

/** `hexColor` has the form `#RRGGBB`. */
export function applyAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

function createTint(solid: string, text: string): Tint {
  return { solid, text, fill: applyAlpha(solid, 0.2), faint: applyAlpha(solid, 0.08) };
}

const LIGHT_COLORS = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  /** The recessed area behind a graph. */
  graphBackground: '#F2F2F7',
  control: '#E9E9EE',
  selectedSegment: '#FFFFFF',
  track: '#DEDEE3',
  sliderThumb: '#FFFFFF',
  knobFace: '#F7F7FA',
  knobBorder: '#D8D8DD',
  separator: '#C6C6C8',
  text: '#000000',
  secondaryText: '#6C6C70',
  /** The background of the default action, under `textOnAccent`. */
  prominentButton: '#0071EB',
  textOnAccent: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  glassBackdrop: 'rgba(0, 0, 0, 0.22)',
  /** Fades the panel behind an editor or the preset browser. */
  panelScrim: 'rgba(242, 242, 247, 0.66)',
  /** Dark in both appearances, so a toast's content uses `DARK_COLORS`. */
  toast: '#2C2C2E',
  whiteKey: '#FFFFFF',
  whiteKeyEdge: '#DADADF',
  blackKey: '#1C1C1E',
  blackKeyEdge: '#3A3A3C',
  keyLabel: '#636366',
  tints: {
    accent: createTint('#007AFF', '#005CC4'),
    osc1: createTint('#1F9D45', '#14722F'),
    osc2: createTint('#D96F00', '#9C4F00'),
    noise: createTint('#E0305A', '#B3173E'),
    modulation: createTint('#9F44D3', '#8429B8'),
    delay: createTint('#0B8CC2', '#06678F'),
    inactive: createTint('#AEAEB2', '#58585C'),
    success: createTint('#1F9D45', '#14722F'),
    warning: createTint('#D96F00', '#9C4F00'),
    destructive: createTint('#FF3B30', '#C20012'),
  } satisfies Record<TintName, Tint>,
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#000000',
  card: '#1C1C1E',
  graphBackground: '#0B0B0C',
  control: '#2C2C2E',
  selectedSegment: '#636366',
  track: '#3A3A3C',
  sliderThumb: '#FFFFFF',
  knobFace: '#303033',
  knobBorder: '#3C3C40',
  separator: '#38383A',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  prominentButton: '#0A72E6',
  textOnAccent: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  glassBackdrop: 'rgba(0, 0, 0, 0.35)',
  panelScrim: 'rgba(0, 0, 0, 0.62)',
  toast: '#48484A',
  whiteKey: '#EBEBF0',
  whiteKeyEdge: '#C7C7CC',
  blackKey: '#1C1C1E',
  blackKeyEdge: '#3A3A3C',
  keyLabel: '#636366',
  tints: {
    accent: createTint('#0A84FF', '#4DA6FF'),
    osc1: createTint('#30D158', '#30D158'),
    osc2: createTint('#FF9F0A', '#FF9F0A'),
    noise: createTint('#FF6482', '#FF7D96'),
    modulation: createTint('#BF5AF2', '#D187F7'),
    delay: createTint('#64D2FF', '#64D2FF'),
    inactive: createTint('#77777C', '#C7C7CC'),
    success: createTint('#30D158', '#30D158'),
    warning: createTint('#FF9F0A', '#FF9F0A'),
    destructive: createTint('#FF453A', '#FF766E'),
  },
};

export const OSCILLATOR_TINT_NAMES = ['osc1', 'osc2'] as const;

/** The palette for the system's current appearance. A root passes it to `ColorsContext`. */
export function useSystemColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}
