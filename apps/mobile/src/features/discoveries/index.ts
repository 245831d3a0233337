export { DiscoveriesScreen } from './DiscoveriesScreen';
export { WordOfTheDay } from './WordOfTheDay';
