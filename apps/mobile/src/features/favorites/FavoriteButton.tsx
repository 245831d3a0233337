import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Icon, IconButton } from '../../components';
import { checkIsFavorite, useUserQuery, type FavoriteTarget } from '../../database';
import { useServices } from '../../services';
import { useFavoriteActions } from './useFavoriteActions';

const START_SCALE = 0.6;
const STAR_SPRING = { damping: 9, stiffness: 260, mass: 0.6 };

/** The star that adds a word or an article to the favourites, or removes it. */
export function FavoriteButton(target: FavoriteTarget): ReactElement {
  const { t } = useTranslation('favorites');
  const { playHaptic } = useServices();
  const { saveFavorite, deleteFavorite } = useFavoriteActions();
  const { data: isFavorite = false } = useUserQuery(
    ['favorites', 'isFavorite', target.kind, target.refId],
    (database) => checkIsFavorite(database, target),
  );
  const scale = useSharedValue(1);
  const starStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleFavorite(): void {
    playHaptic('light');
    scale.set(withSequence(withTiming(START_SCALE, { duration: 0 }), withSpring(1, STAR_SPRING)));
    void (isFavorite ? deleteFavorite(target) : saveFavorite(target));
  }

  return (
    <IconButton
      accessibilityLabel={t(isFavorite ? 'remove' : 'add')}
      accessibilityHint={target.label}
      onPress={toggleFavorite}
      icon={
        <Animated.View style={starStyle}>
          <Icon
            name="star"
            color={isFavorite ? 'accentText' : 'textSecondary'}
            fill={isFavorite ? 'accent' : 'transparent'}
          />
        </Animated.View>
      }
    />
  );
}
