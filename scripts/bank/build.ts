import { buildBank } from './generation/buildBank';
import { runCommand } from './runCommand';

void runCommand({ scriptName: 'bank:build' }, async ({ contentDirectory }) => {
  const changedFiles = await buildBank(contentDirectory);
  return [
    ...changedFiles.map(file => `Updated ${file}`),
    'Generated files are up to date.',
  ];
});
