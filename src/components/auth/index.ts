export { AttemptButton } from './Attempt';
export { CodeStep } from './CodeStep';
export { EmailField, NewPasswordField } from './CredentialFields';
export { InvitationCodeStep } from './InvitationCodeStep';
export { NewPasswordStep } from './NewPasswordStep';
export { NewPinPad } from './NewPinPad';
export { StepScreen } from './StepScreen';
