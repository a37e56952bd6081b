/** Each name is both the PostScript name (iOS) and the file name (Android). */
export const FONT_FAMILIES = {
  regular: 'BIZUDPGothic-Regular',
  bold: 'BIZUDPGothic-Bold',
};
