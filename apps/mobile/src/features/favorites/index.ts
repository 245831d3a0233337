export { FavoriteButton } from './FavoriteButton';
export { FavoritesScreen } from './FavoritesScreen';
