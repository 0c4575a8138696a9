export { BusinessBalance } from './BusinessBalance';
export { BusinessForm, type BusinessSubmission } from './BusinessForm';
export { BusinessListView, type BusinessFilterName } from './BusinessListView';
export { BusinessLoader } from './BusinessLoader';
export { BusinessMenu } from './BusinessMenu';
export { BusinessProfile } from './BusinessProfile';
export { BusinessRow } from './BusinessRow';
export { DistributorPickerSheet } from './DistributorPickerSheet';
export { SalesChart } from './SalesChart';
