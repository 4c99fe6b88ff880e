import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Opens the system share sheet. expo-sharing takes files only, so text goes through `Share`. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** Opens the system share sheet with a PNG of the view, which must set `collapsable={false}`. */
export async function shareViewImage(viewRef: RefObject<View | null>): Promise<void> {
  const location = await captureRef(viewRef, { format: 'png' });
  // Android returns a file URL, and iOS a path.
  const fileUrl = location.startsWith('/') ? `file://${location}` : location;
  await shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png' });
}
