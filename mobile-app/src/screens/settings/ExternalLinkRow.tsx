import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../i18n/useTranslation';
import { logError } from '../../services/logError';
import { useAppStore } from '../../store/hooks';

interface ExternalLinkRowProps {
  title: string;
  subtitle: string;
  /** If `null`, the row is plain text. */
  url: string | null;
}

export function ExternalLinkRow({ title, subtitle, url }: ExternalLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useAppStore('toasts', (state) => state.showToast);

  if (url === null) {
    return <ListRow title={title} subtitle={subtitle} />;
  }
  function handleFailure(error: unknown): void {
    logError('Opening an external link', error);
    showToast({ messageKey: 'about.linkFailure', tone: 'error' });
  }

  return (
    <ListRow
      role="link"
      accessibilityHint={t('about.linkHint')}
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="open-outline" size={18} color="textSubtle" />}
      onPress={() => void Linking.openURL(url).catch(handleFailure)}
    />
  );
}
