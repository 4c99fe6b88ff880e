import { Share } from 'react-native';

/** Opens the system share sheet. expo-sharing takes files only, so text goes through `Share`. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
