import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StateView } from '../components';

interface QuarantineNoticeProps {
  wasQuarantined: boolean;
  children: ReactNode;
}

/** Explains why the user's data is missing before it shows `children`. */
export function QuarantineNotice({ wasQuarantined, children }: QuarantineNoticeProps): ReactNode {
  const { t } = useTranslation('launch');
  const [isVisible, setIsVisible] = useState(wasQuarantined);
  if (!isVisible) return children;
  return (
    <Screen>
      <StateView
        icon="warning"
        title={t('quarantineTitle')}
        body={t('quarantineBody')}
        action={{ label: t('continue'), onPress: () => setIsVisible(false) }}
      />
    </Screen>
  );
}
