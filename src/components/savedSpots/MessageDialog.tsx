import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface MessageDialogProps {
  title: string;
  message: string;
  onClose: () => void;
}

export function MessageDialog({ title, message, onClose }: MessageDialogProps) {
  return (
    <Dialog title={title} onDismissRequest={onClose}>
      <AppText color="secondary">{message}</AppText>
      <Button label="OK" onPress={onClose} className="mt-1" />
    </Dialog>
  );
}
