export { AmountNoteFields } from './AmountNoteFields';
export { PinLockNotice } from './PinLockNotice';
export { PinSheet } from './PinSheet';
export { SuspensionNotice } from './SuspensionNotice';
