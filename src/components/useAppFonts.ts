import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { ShareTechMono_400Regular } from '@expo-google-fonts/share-tech-mono/400Regular';
import { useFonts } from 'expo-font';

/** True once the fonts have loaded or failed: the system's font is better than no app. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    Barlow_500Medium,
    BarlowSemiCondensed_700Bold,
    ShareTechMono_400Regular,
  });
  return loaded || error !== null;
}
