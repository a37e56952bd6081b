import { execSync } from 'node:child_process';
import { PORT_OFFSET } from '../../playwright.config';

export default function seedRates(): void {
  execSync(`npm run dev:rates -- --port-offset ${PORT_OFFSET}`);
}
