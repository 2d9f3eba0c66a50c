import type { ComponentProps } from 'react';
import { Button } from '@/components/Button';
import type { Clip } from '@/services/core/remix/schema';
import { CLIP_ACTIONS, type ClipActionName } from './clipActions';

interface Props extends Omit<ComponentProps<typeof Button>, 'label'> {
  action: ClipActionName;
  clip: Clip;
}

export function ClipActionButton({ action, clip, ...props }: Props) {
  const { label, icon, run } = CLIP_ACTIONS[action];
  return <Button label={label} icon={icon} onPress={() => run(clip)} {...props} />;
}
