import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { useShowToast } from './Toast';

/** Returns a function that opens the share sheet and shows a toast if it cannot. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const showToast = useShowToast();
  return (text) => {
    shareText(text).catch(() => showToast({ message: t('shareFailed'), isError: true }));
  };
}
