import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema } from './primitives';
import { recordTableSchema } from './recordBase';

/** The first message that a client sends on `/events`. */
export const eventAuthMessageSchema = z.object({
  access_token: z.string().min(1).max(LIMITS.textLength),
});

/** React Native cannot observe WebSocket ping frames, so liveness is checked with a message. */
export const eventPingMessageSchema = z.object({ type: z.literal('ping') });

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({
    type: z.literal('record_changed'),
    record_type: recordTableSchema,
    record_id: idSchema,
  }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
