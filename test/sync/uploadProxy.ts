import { EventEmitter, once } from 'node:events';
import { request as sendHttpRequest, type RequestListener } from 'node:http';
import { startLoopbackServer } from '../support/loopbackServer';

export interface UploadProxy {
  url: string;
  /** For each cut, the bytes that the client had put in a request and then sent again. */
  resentByteCounts: number[];
  waitForCut: () => Promise<unknown>;
  close: () => Promise<void>;
}

/** Forwards HTTP to `serverUrl`, and cuts a tus upload at each of the ascending `cutOffsets`. */
export async function startUploadProxy(
  serverUrl: string,
  cutOffsets: number[],
): Promise<UploadProxy> {
  const events = new EventEmitter();
  const remainingOffsets = [...cutOffsets];
  const resentByteCounts: number[] = [];
  let cutRequestEndOffset: number | null = null;

  const forwardRequest: RequestListener = (request, response) => {
    const { method, headers } = request;
    const upstream = sendHttpRequest(serverUrl + request.url, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode!, reply.headers)),
    );
    upstream.on('error', () => response.destroy());
    if (method !== 'PATCH') return request.pipe(upstream);

    let offset = Number(headers['upload-offset']);
    const endOffset = offset + Number(headers['content-length']);
    if (cutRequestEndOffset !== null) resentByteCounts.push(cutRequestEndOffset - offset);
    cutRequestEndOffset = null;
    const cutOffset = remainingOffsets[0] ?? Infinity;
    if (cutOffset >= endOffset) return request.pipe(upstream);

    remainingOffsets.shift();
    cutRequestEndOffset = endOffset;
    request.on('data', (bytes: Buffer) => {
      const forwardedBytes = bytes.subarray(0, cutOffset - offset);
      offset += forwardedBytes.length;
      if (offset < cutOffset) return upstream.write(forwardedBytes);
      request.pause();
      upstream.write(forwardedBytes, () => {
        upstream.destroy();
        response.destroy();
        events.emit('cut');
      });
    });
  };

  const { url, server, close } = await startLoopbackServer(forwardRequest);
  server.on('upgrade', (_request, socket) => socket.destroy());
  return { url, resentByteCounts, waitForCut: () => once(events, 'cut'), close };
}
