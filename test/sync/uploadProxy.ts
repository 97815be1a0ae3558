import { EventEmitter, once } from 'node:events';
import { request as sendHttpRequest, type RequestListener } from 'node:http';
import { Transform, type Readable } from 'node:stream';
import { startLoopbackServer } from '../support/loopbackServer';

export interface UploadProxy {
  url: string;
  /** For each cut, the bytes that the client had put in a request and then sent again. */
  resentByteCounts: number[];
  waitForCut: () => Promise<unknown>;
  close: () => Promise<void>;
}

function throttleStream(source: Readable, bytesPerSecond: number | undefined): Readable {
  if (bytesPerSecond === undefined) return source;
  const throttle = new Transform({
    transform: (bytes: Buffer, _encoding, callback) =>
      setTimeout(callback, (bytes.length / bytesPerSecond) * 1000, null, bytes),
  });
  return source.pipe(throttle);
}

/** Forwards HTTP to `serverUrl`, and cuts a tus upload at each of the ascending `cutOffsets`. */
export async function startUploadProxy(
  serverUrl: string,
  cutOffsets: number[],
  bytesPerSecond?: number,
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

    const body = throttleStream(request, bytesPerSecond);
    let offset = Number(headers['upload-offset']);
    const endOffset = offset + Number(headers['content-length']);
    if (cutRequestEndOffset !== null) resentByteCounts.push(cutRequestEndOffset - offset);
    cutRequestEndOffset = null;
    const cutOffset = remainingOffsets[0] ?? Infinity;
    if (cutOffset >= endOffset) return body.pipe(upstream);

    remainingOffsets.shift();
    cutRequestEndOffset = endOffset;
    body.on('data', (bytes: Buffer) => {
      const forwardedBytes = bytes.subarray(0, cutOffset - offset);
      offset += forwardedBytes.length;
      if (offset < cutOffset) return upstream.write(forwardedBytes);
      body.pause();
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
