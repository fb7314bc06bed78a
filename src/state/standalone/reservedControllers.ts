const FIRST_CHANNEL_MODE_CONTROLLER = 120;

/** The engine plays these itself, or a keyboard sends them as one part of another message. */
const RESERVED_CONTROLLERS = [
  { controllers: [1], purpose: 'modulation' },
  { controllers: [7], purpose: 'volume' },
  { controllers: [64], purpose: 'sustain' },
  { controllers: [0, 32], purpose: 'bank select' },
  { controllers: [88], purpose: 'note velocity' },
  { controllers: [6, 38, 96, 97, 98, 99, 100, 101], purpose: 'data entry' },
];

/** Returns what `controller` is reserved for, in the user's words, or undefined if it is learnable. */
export function findReservedPurpose(controller: number): string | undefined {
  if (controller >= FIRST_CHANNEL_MODE_CONTROLLER) return 'channel commands';
  return RESERVED_CONTROLLERS.find(({ controllers }) => controllers.includes(controller))?.purpose;
}
