import Link2Off from 'lucide-react-native/icons/link-2-off';
import { ConfirmButton } from '../accounts/ConfirmButton';
import { takeDown } from './hostedTakes';

interface Props {
  uploadId: string;
  ownerId: string | null;
  title: string;
  iconOnly?: boolean;
}

export const TakeDownButton = ({ uploadId, ownerId, title, iconOnly }: Props) => (
  <ConfirmButton
    icon={Link2Off}
    iconOnly={iconOnly}
    label="Take down"
    aria-label={`Take down ${title}`}
    question={{
      title: `Take down “${title}”?`,
      message: 'The link will stop working for everyone, and the server’s copy will be deleted.',
      confirmLabel: 'Take link down',
    }}
    onConfirm={() => takeDown(uploadId, ownerId)}
  />
);
