import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './palette';

/** Colours for what `className` cannot style: SVG, icons and navigation. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
