/** The line under a field: its error, or else its hint. */

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

type FieldMessageProps = {
  error?: string;
  hint?: string;
  align?: 'left' | 'center';
};

export function FieldMessage({ error, hint, align }: FieldMessageProps) {
  useAnnouncement(error);
  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'danger' : 'muted'}
      align={align}
    >
      {error || hint}
    </AppText>
  );
}
