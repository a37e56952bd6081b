import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const BUNDLED_CONTENT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'content',
);
export const FONTS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');
