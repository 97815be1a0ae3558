import { z } from 'zod';

/** A failure that the operator can fix. It is printed as it is, without a stack trace. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}

/** Lists each of `issues` on an indented line below `heading`. */
export function createIssueListError(heading: string, issues: string[]): CommandError {
  return new CommandError([`${heading}:`, ...issues].join('\n  '));
}

/** Parses `input`, or throws a `CommandError` with one line for each issue and its path. */
export function parseCommandInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const issues = result.error.issues.map(
    ({ path, message }) => `${z.core.toDotPath(path) || '(top level)'}: ${message}`,
  );
  throw createIssueListError(`Invalid ${inputName}`, issues);
}
