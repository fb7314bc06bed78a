import { Notice } from '@/src/components/Notice';
import { PARAMETER_LIST } from '@/src/patch/parameterTable';
import { formatImportWarning, type ImportWarning } from '@/src/presets/xml/importWarning';
import { formatCount } from '@/src/utils/formatCount';

/** One for every parameter. Only a file with hundreds of dropped routes has more. */
const MAX_LISTED_COUNT = PARAMETER_LIST.length;

export function ImportWarnings({ warnings }: { warnings: readonly ImportWarning[] }) {
  if (warnings.length === 0) return null;
  const messages = warnings.slice(0, MAX_LISTED_COUNT).map(formatImportWarning);
  if (warnings.length > MAX_LISTED_COUNT) {
    messages.push(`And ${warnings.length - MAX_LISTED_COUNT} more.`);
  }
  return (
    <Notice
      tintName="warning"
      title={formatCount(warnings.length, 'warning')}
      messages={messages}
    />
  );
}
