import { I18nManager } from 'react-native';
import type { LayoutDirection } from '../../../apps/mobile/src/services/services';

const DIRECTION_KEY = 'layoutDirection';

/** As on a phone, the direction follows the system language until the app stores one. */
export function getStoredDirection(): 'rtl' | 'ltr' {
  const systemDirection = navigator.language.startsWith('ar') ? 'rtl' : 'ltr';
  return (sessionStorage.getItem(DIRECTION_KEY) ?? systemDirection) === 'rtl' ? 'rtl' : 'ltr';
}

export function createBrowserLayoutDirection(): LayoutDirection {
  const direction = getStoredDirection();
  document.documentElement.dir = direction;
  document.documentElement.lang = direction === 'rtl' ? 'ar' : 'en';
  // The chart, dropdown and list libraries read this flag, which react-native-web leaves unset.
  I18nManager.isRTL = direction === 'rtl';

  return {
    isRtl: () => direction === 'rtl',
    setRtl: (isRtl) => sessionStorage.setItem(DIRECTION_KEY, isRtl ? 'rtl' : 'ltr'),
    reloadApp: () => new Promise(() => location.reload()),
  };
}
