// `npm run dev`: the backend, Metro and the browser preview, until Ctrl-C.
import concurrently from 'concurrently';
import { getDevPorts } from './devConfig';

const ports = getDevPorts();

console.log(`Preview   http://localhost:${ports.preview}
API       http://localhost:${ports.api}
Sign-in   http://localhost:${ports.oidc}
Metro     http://localhost:8081
`);

const { result } = concurrently(
  [
    { name: 'backend', command: 'tsx dev/backend/startBackend.ts' },
    {
      name: 'metro',
      command: 'react-native start --host 127.0.0.1 --no-interactive',
    },
    { name: 'preview', command: `vite dev/preview --port ${ports.preview}` },
  ],
  { prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
