import Lock from 'lucide-react-native/icons/lock';
import { Tag } from '../../../shared/ui';

export function ProBadge() {
  return <Tag label="Pro" tone="warning" icon={Lock} />;
}
