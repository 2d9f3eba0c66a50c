import type { ComponentProps } from 'react';
import { Button } from '@/components/Button';
import type { Action } from './action';

interface Props<Item> extends Partial<ComponentProps<typeof Button>> {
  action: Action<Item>;
  item: Item;
}

export function ActionButton<Item>({ action: { label, icon, run }, item, ...props }: Props<Item>) {
  return <Button label={label} aria-label={label} icon={icon} onPress={() => run(item)} {...props} />;
}
