import { ConflictCopyScreen } from './ConflictCopyScreen';
import { SyncReviewScreen } from './SyncReviewScreen';

export const SYNC_ROUTES = { SyncReview: SyncReviewScreen, ConflictCopy: ConflictCopyScreen };
