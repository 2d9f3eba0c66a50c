import { request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import { listen } from './listen';

type Pass = (options?: { onReply?: () => void }) => Promise<void>;
type Fault = (request: IncomingMessage, response: ServerResponse, pass: Pass) => unknown;

/** The connection dies as soon as it is made. */
export const unreachable: Fault = (request) => request.socket.destroy();
/** Nothing is read and nothing is answered. */
export const silent: Fault = () => {};
/** The service does the work, and its answer never arrives. */
export const replyLost: Fault = (request, _response, pass) =>
  pass({ onReply: () => request.socket.destroy() });
export const answering =
  (status: number, body = '', headers = {}): Fault =>
  (request, response) =>
    request.resume().on('end', () => response.writeHead(status, headers).end(body));

/** A network between a client and a service, which passes calls on until it is given a fault. */
export async function faultyLine(serviceUrl: string) {
  let broken: { fault: Fault; matching: RegExp; times: number } | null = null;
  const calls: string[] = [];

  const server = await listen((request, response) => {
    const call = `${request.method} ${request.url}`;
    calls.push(call);

    const pass: Pass = async ({ onReply } = {}) => {
      const { host, ...headers } = request.headers;
      const onward = forward(
        serviceUrl + request.url,
        { method: request.method, headers, agent: false },
        (reply) => (onReply ? onReply() : reply.pipe(response.writeHead(reply.statusCode!, reply.headers))),
      ).on('error', () => request.socket.destroy());
      try {
        for await (const chunk of request) onward.write(chunk);
        onward.end();
      } catch {
        onward.destroy();
      }
    };

    if (broken?.matching.test(call) && broken.times-- > 0) broken.fault(request, response, pass);
    else void pass();
  });

  return {
    ...server,
    /** Each call so far, as "GET /path". */
    calls,
    break: (fault: Fault, matching = /./, times = Infinity) => void (broken = { fault, matching, times }),
    mend: () => void (broken = null),
  };
}
