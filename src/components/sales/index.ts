export { HeaderBalance } from './HeaderBalance';
export { PinCodeCards } from './PinCodeCards';
export { SaleForm } from './SaleForm';
export { SaleMonitor } from './SaleMonitor';
export { SaleOutcome } from './SaleOutcome';
export { SaleOutcomeCards } from './SaleOutcomeCards';
