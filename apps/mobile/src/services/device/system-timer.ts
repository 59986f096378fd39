import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import type { Services } from '../services';

/** Requires the permission com.android.alarm.permission.SET_ALARM. */
async function startAndroidTimer(durationSeconds: number, label: string): Promise<void> {
  await startActivityAsync('android.intent.action.SET_TIMER', {
    extra: {
      'android.intent.extra.alarm.LENGTH': durationSeconds,
      'android.intent.extra.alarm.MESSAGE': label,
      'android.intent.extra.alarm.SKIP_UI': true,
    },
  });
}

export const startSystemTimer: Services['startSystemTimer'] =
  Platform.OS === 'android' ? startAndroidTimer : null;
