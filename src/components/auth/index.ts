export { AttemptButton, AttemptNotice } from './Attempt';
export { CodeEntry } from './CodeEntry';
export { EmailField, NewPasswordField } from './CredentialFields';
export { InvitationCodeStep } from './InvitationCodeStep';
export { NewPasswordStep } from './NewPasswordStep';
export { NewPinPad } from './NewPinPad';
export { StepScreen } from './StepScreen';
