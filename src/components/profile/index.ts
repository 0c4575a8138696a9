export { DeletionRow } from './DeletionRow';
export { DeviceRow } from './DeviceRow';
export { LanguageRow } from './LanguageRow';
export { LowBalanceRow } from './LowBalanceRow';
export { PinChangedResult } from './PinChangedResult';
export { PrivacyNotice } from './PrivacyNotice';
export { SignOutRow } from './SignOutRow';
