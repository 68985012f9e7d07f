import type { WorkOrderCategory } from '@kerbline/contract';
import type { AdminClient } from '../backend/adminClient';
import type { SeedOrganisation } from './organisations';

export interface SeedContext extends Pick<
  AdminClient,
  'firestore' | 'objectStore'
> {
  organisation: SeedOrganisation;
  nowMs: number;
  /** Stores a generated JPEG that shows an object of `category`. */
  storePhoto(attachmentKey: string, category: WorkOrderCategory): Promise<void>;
}
