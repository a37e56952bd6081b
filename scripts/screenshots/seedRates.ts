import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { PORT_OFFSET } from '../../playwright.config';

export default async function seedRates(): Promise<void> {
  await promisify(exec)(`npm run dev:rates -- --port-offset ${PORT_OFFSET}`);
}
