export { seedPriceHistory } from './history';
export { startSampleTraders } from './traders';
