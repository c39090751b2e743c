export type * from './location';
export type * from './mapView';
export type * from './paymentSheet';
export type * from './services';
export {ServicesContext, useServices} from './ServicesContext';
