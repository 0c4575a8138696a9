export { AttemptButton } from './Attempt';
export { CodeStep } from './CodeStep';
export { EmailField, NewPasswordField } from './CredentialFields';
export { InvitationCodeStep } from './InvitationCodeStep';
export { NewPasswordStep } from './NewPasswordStep';
export { NewPinStep } from './NewPinStep';
export { StepScreen } from './StepScreen';
