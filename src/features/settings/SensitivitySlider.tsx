import type { ComponentProps } from 'react';
import { Slider } from '@/components/Slider';
import { SENSITIVITY } from '@/config/limits';

const SCALE = { ...SENSITIVITY, step: 0.1 };

function times(sensitivity: number): string {
  'worklet';
  return `${sensitivity.toFixed(1)}×`;
}

type Props = Pick<ComponentProps<typeof Slider>, 'value' | 'onRelease' | 'color' | 'style'>;

export const SensitivitySlider = (props: Props) => (
  <Slider label="Motion sensitivity" legend="Sensitivity" scale={SCALE} format={times} {...props} />
);
