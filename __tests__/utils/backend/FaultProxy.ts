import {
  createServer,
  request as createRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { buffer } from 'node:stream/consumers';
import { closeServer, listenOnLoopback } from './loopbackServer';

export interface ProxiedRequest {
  method: string;
  url: string;
  body: string;
}

/** A number is the status of an HTML page that is returned instead of forwarding the request. */
export type Fault = 'dropRequest' | 'dropResponse' | number;

type Interceptor = (
  request: ProxiedRequest,
) => Fault | void | Promise<Fault | void>;

/** An HTTP proxy that records requests and injects faults. It does not carry WebSockets. */
export class FaultProxy {
  url = '';
  requests: ProxiedRequest[] = [];
  /** Runs before each request is forwarded. */
  interceptor: Interceptor | undefined;

  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  }).on('upgrade', (_request, socket) => socket.destroy());

  private constructor(private readonly targetUrl: string) {}

  static async start(targetUrl: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(targetUrl);
    proxy.url = await listenOnLoopback(proxy.server);
    return proxy;
  }

  /** Runs `interceptor` for the next request with `method` only. */
  interceptOnce(method: string, interceptor: Interceptor): void {
    this.interceptor = request => {
      if (request.method !== method) {
        return undefined;
      }
      this.interceptor = undefined;
      return interceptor(request);
    };
  }

  listMethods(): string[] {
    return this.requests.map(request => request.method);
  }

  close(): Promise<void> {
    return closeServer(this.server);
  }

  private async handleRequest(
    incoming: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { method = '', url = '', headers } = incoming;
    const request = { method, url, body: String(await buffer(incoming)) };
    this.requests.push(request);
    const fault = await this.interceptor?.(request);
    if (fault === 'dropRequest') {
      response.destroy();
      return;
    }
    if (typeof fault === 'number') {
      response
        .writeHead(fault, { 'Content-Type': 'text/html' })
        .end('<html></html>');
      return;
    }

    const upstream = await new Promise<IncomingMessage>((resolve, reject) =>
      createRequest(this.targetUrl, { path: url, method, headers }, resolve)
        .on('error', reject)
        .end(request.body),
    );
    const responseBody = await buffer(upstream);
    if (fault === 'dropResponse') {
      response.destroy();
    } else {
      response
        .writeHead(upstream.statusCode ?? 502, upstream.headers)
        .end(responseBody);
    }
  }
}
