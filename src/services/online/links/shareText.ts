import { Share } from 'react-native';

/** The link goes inside the text: given both, some apps keep the link and drop the credit. */
export const shareText: ((text: string) => Promise<void>) | null = async (text) => {
  await Share.share({ message: text });
};
