import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { text } from 'node:stream/consumers';
import { closeServer, listenOnLoopback } from './backend/loopbackServer';

export interface StubRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  /** The parsed JSON body; empty for a request without one. */
  body: Record<string, unknown>;
}

export type StubResponse =
  | { status: number; body?: unknown }
  | 'dropConnection';

type Responder = (request: StubRequest) => StubResponse | Promise<StubResponse>;

const getEmptyResponse: Responder = () => ({ status: 204 });

/** A loopback HTTP server that records its requests and answers each with `getResponse`. */
class StubServer {
  url = '';
  requests: StubRequest[] = [];
  getResponse = getEmptyResponse;

  readonly httpServer = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  private async handleRequest(
    incoming: IncomingMessage,
    outgoing: ServerResponse,
  ): Promise<void> {
    const { method = '', url = '', headers } = incoming;
    const body = JSON.parse((await text(incoming)) || '{}');
    const request = { method, url, headers, body };
    this.requests.push(request);
    const response = await this.getResponse(request);
    if (response === 'dropConnection') {
      outgoing.destroy();
    } else {
      outgoing
        .writeHead(response.status, { 'Content-Type': 'application/json' })
        .end(JSON.stringify(response.body));
    }
  }
}

/** Registers hooks that give each test a new port, so a late request cannot reach the next test. */
export function setUpStubServer(): StubServer {
  const server = new StubServer();
  beforeEach(async () => {
    server.requests = [];
    server.getResponse = getEmptyResponse;
    server.url = await listenOnLoopback(server.httpServer);
  });
  afterEach(() => closeServer(server.httpServer));
  return server;
}
