export { AccountSection } from './AccountSection';
export { SignInScreen } from './SignInScreen';
export { SyncProvider, useSyncController } from './SyncProvider';
export { SyncSection } from './SyncSection';
export { syncSlice } from './syncSlice';
export { SyncStatusButton } from './SyncStatusLine';
