import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { scaleProgress, type ProgressListener } from '../../data/progress';
import { useAppDispatch } from '../../data/hooks';
import type { AppThunk } from '../../data/state';
import type { PdfDocument, TextFile } from '../../services/files';
import { useServices } from '../../services/services-context';
import { useAsyncAction, type AsyncAction } from '../../ui';

/** The rest of the bar stands for printing and writing, which report no progress. */
const CREATED_FRACTION = 0.8;

export type FileCreator = (
  onProgress: ProgressListener,
) => AppThunk<Promise<PdfDocument | TextFile>>;

export function useFileSharing(createFile: FileCreator): AsyncAction<[]> & { fraction: number } {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { files } = useServices();
  const [fraction, setFraction] = useState(0);

  const action = useAsyncAction(async () => {
    setFraction(0);
    const file = await dispatch(createFile(scaleProgress(setFraction, 0, CREATED_FRACTION)));
    // Leaving the screen cancels, so that no share sheet opens over another screen.
    if (!navigation.isFocused()) return;
    setFraction(CREATED_FRACTION);
    await ('html' in file ? files.sharePdf(file) : files.shareTextFile(file));
  });

  return { ...action, fraction };
}
