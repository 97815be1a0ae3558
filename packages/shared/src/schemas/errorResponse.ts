import { z } from 'zod';

/** `code` is an open set here, so that an older phone can read a newer server's errors. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Maps the path of each invalid field, such as `answers.treatment`, to its problem. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
