import { useCallback } from 'react';
import { useTranslation } from '../i18n';
import { useServices } from '../services/services-context';
import { useToast } from '../ui';
import { parseWebUrl } from './web-url';

/** Returns a function that opens an http or https link in the browser, or shows why it did not. */
export function useOpenLink(): (link: string) => Promise<void> {
  const { t } = useTranslation();
  const { openUrl, logError } = useServices();
  const { showError } = useToast();

  return useCallback(
    async (link) => {
      try {
        const url = parseWebUrl(link);
        if (url === null)
          throw new TypeError(`link must be an http or https URL, received ${link}`);
        await openUrl(url.href);
      } catch (error) {
        logError(error);
        showError(t('feed.linkFailed'));
      }
    },
    [logError, openUrl, showError, t],
  );
}
