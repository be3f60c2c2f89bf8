export { seedPriceHistory } from './history';
export { startSampleTraders } from './traders';
export { withSampleLogo } from './logos';
