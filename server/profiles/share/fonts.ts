import { createRequire } from 'node:module';

const locate = (face: string): string =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/poppins/${face}/Poppins_${face}.ttf`);

/** The app's own typeface, so that the page and its image need no font to be installed. */
export const FONTS = {
  regular: { name: 'Poppins', file: locate('400Regular') },
  semibold: { name: 'Poppins Semi-Bold', file: locate('600SemiBold') },
} as const;
