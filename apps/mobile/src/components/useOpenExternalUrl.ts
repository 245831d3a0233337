import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { useShowToast } from './Toast';

/** Returns a function that opens `url` in the system browser and shows a toast if it cannot. */
export function useOpenExternalUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { openExternalUrl } = useServices();
  const showToast = useShowToast();
  return (url) => {
    openExternalUrl(url).catch(() => showToast({ message: t('linkFailed'), isError: true }));
  };
}
