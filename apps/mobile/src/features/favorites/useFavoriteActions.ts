import {
  addFavorite,
  setFavoriteDeleted,
  useUserWrite,
  type FavoriteKey,
  type FavoriteTarget,
  type WriteUserData,
} from '../../database';
import { useServices } from '../../services';
import { useSyncController } from '../sync';

/** Each resolves to whether the edit was saved. */
interface FavoriteActions {
  saveFavorite(target: FavoriteTarget): Promise<boolean>;
  deleteFavorite(key: FavoriteKey): Promise<boolean>;
  restoreFavorite(key: FavoriteKey): Promise<boolean>;
}

export function useFavoriteActions(): FavoriteActions {
  const { createUuid } = useServices();
  const writeFavorites = useUserWrite('favorites');
  const { scheduleSync } = useSyncController();
  const writeAndSync: WriteUserData = (write) => {
    scheduleSync();
    return writeFavorites(write);
  };
  return {
    saveFavorite: (target) =>
      writeAndSync((database) =>
        addFavorite(database, { ...target, id: createUuid() }, Date.now()),
      ),
    deleteFavorite: (key) =>
      writeAndSync((database) => setFavoriteDeleted(database, key, true, Date.now())),
    restoreFavorite: (key) =>
      writeAndSync((database) => setFavoriteDeleted(database, key, false, Date.now())),
  };
}
