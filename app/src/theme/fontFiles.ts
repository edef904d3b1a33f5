import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';

export const FONT_FILES = { InterRegular: regular, InterSemiBold: semiBold, InterBold: bold };

export type FontName = keyof typeof FONT_FILES;
