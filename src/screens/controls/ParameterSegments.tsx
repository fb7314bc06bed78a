import { SegmentedControl, type SegmentedControlProps } from '@/src/components/SegmentedControl';
import { getParameterName, type ChoiceParameter } from '@/src/patch/parameter';
import { useParameterValue, usePatchStore } from '@/src/state/patchHooks';

interface ParameterSegmentsProps extends Pick<
  SegmentedControlProps,
  'renderSegment' | 'height' | 'isContentSized' | 'style'
> {
  parameter: ChoiceParameter;
}

export function ParameterSegments({ parameter, ...controlProps }: ParameterSegmentsProps) {
  const selectedIndex = useParameterValue(parameter);
  const setParameter = usePatchStore((state) => state.setParameter);
  return (
    <SegmentedControl
      groupLabel={getParameterName(parameter)}
      labels={parameter.optionLabels}
      selectedIndex={selectedIndex}
      onSelect={(index) => setParameter(parameter.address, index)}
      {...controlProps}
    />
  );
}
