import { SymbolView } from 'expo-symbols';

import type { SymbolProps } from '../Services';

export function DeviceSymbolView({ name, size, color }: SymbolProps) {
  return <SymbolView name={name} size={size} tintColor={color} weight="medium" />;
}
