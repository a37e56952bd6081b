import type { ApiSchemas } from '../../../shared/api/schemas';
import type { Unsubscribe } from '../../../shared/application/ports';
import type { ChangeStreamHandlers } from '../application/ports';

const INVALID_TOKEN_CLOSE_CODE = 4401;

export function openWebSocketChangeStream(
  apiUrl: string,
  token: string,
  { onEvent, onClose }: ChangeStreamHandlers,
): Unsubscribe {
  const baseUrl = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '');
  const socket = new WebSocket(`${baseUrl}/v1/sync/events`);
  const message: ApiSchemas['SyncAuthenticateMessage'] = {
    type: 'authenticate',
    token,
  };
  socket.onopen = () => socket.send(JSON.stringify(message));
  // Both `ready` and `changed` ask for a pull.
  socket.onmessage = () => onEvent();
  socket.onclose = event => onClose(event.code === INVALID_TOKEN_CLOSE_CODE);
  // A close event follows every error.
  socket.onerror = () => undefined;
  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
