export { EncyclopediaScreen } from './EncyclopediaScreen';
