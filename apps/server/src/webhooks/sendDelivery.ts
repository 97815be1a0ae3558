import { addAbortListener } from 'node:events';
import { Webhook as WebhookSigner } from 'standardwebhooks';
import type { Delivery } from '../db/owner/deliveryRepository';
import type { Webhook } from '../db/owner/webhookRepository';

type Endpoint = Pick<Webhook, 'url' | 'secret'>;
type Message = Pick<Delivery, 'event_id' | 'payload'>;

export type AttemptResult =
  { type: 'success' } | { type: 'failure'; error: string } | { type: 'aborted' };

/** Each attempt is signed with its own time, because receivers refuse an old timestamp. */
function buildHeaders(
  { secret }: Endpoint,
  { event_id, payload }: Message,
): Record<string, string> {
  const now = new Date();
  return {
    'content-type': 'application/json',
    'user-agent': 'Toeboard',
    'webhook-id': event_id,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new WebhookSigner(secret).sign(event_id, now, payload),
  };
}

/** fetch reports every network error as "fetch failed", with the reason as its cause. */
function describeNetworkError(error: unknown): string {
  if (!(error instanceof Error && error.cause instanceof Error)) return String(error);
  const { code, message }: NodeJS.ErrnoException = error.cause;
  return code ?? message;
}

/** Makes one attempt. Only a 2xx status is a success. */
export async function sendDelivery(
  endpoint: Endpoint,
  message: Message,
  { timeoutMs, signal }: { timeoutMs: number; signal: AbortSignal },
): Promise<AttemptResult> {
  // On Node 20, AbortSignal.any would leak an entry in the long-lived `signal` for each attempt.
  const controller = new AbortController();
  const abortListener = addAbortListener(signal, () => controller.abort());
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(endpoint.url, {
      method: 'POST',
      headers: buildHeaders(endpoint, message),
      body: message.payload,
      // A redirect could send the record to an address that the administrator did not choose.
      redirect: 'manual',
      signal: controller.signal,
    });
    await response.body?.cancel();
    return response.ok
      ? { type: 'success' }
      : { type: 'failure', error: `HTTP ${response.status}` };
  } catch (error) {
    if (signal.aborted) return { type: 'aborted' };
    if (controller.signal.aborted) {
      return { type: 'failure', error: `timeout after ${timeoutMs} ms` };
    }
    return { type: 'failure', error: describeNetworkError(error) };
  } finally {
    clearTimeout(timer);
    abortListener[Symbol.dispose]();
  }
}
