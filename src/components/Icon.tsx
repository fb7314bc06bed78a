import type { SymbolProps } from '@/src/services/Services';
import { useServices } from '@/src/services/ServicesContext';

export function Icon(props: SymbolProps) {
  const { SymbolView } = useServices();
  return <SymbolView {...props} />;
}
