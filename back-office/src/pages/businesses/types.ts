import type { BusinessDetail } from '@ramal/core/admin';

export interface BusinessDialogProps {
  business: BusinessDetail;
  onClose(): void;
}
