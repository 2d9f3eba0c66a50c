import type { LucideIcon } from 'lucide-react-native';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Icon = LucideIcon;
