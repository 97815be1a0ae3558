import {
  ApiError,
  passwordChangeSchema,
  TransportError,
  type PasswordChange,
} from '@toeboard/shared';

export type PasswordFieldError = 'required' | 'tooShort' | 'unchanged';
export type PasswordFailure = 'wrongPassword' | 'rateLimit' | 'noAnswer' | 'refused';

/** The inputs enforce the maximum length. */
export function findPasswordFieldError(
  name: keyof PasswordChange,
  values: PasswordChange,
): PasswordFieldError | null {
  const issue = passwordChangeSchema
    .safeParse(values)
    .error?.issues.find(({ path }) => path[0] === name);
  if (!issue) return null;
  if (name === 'current_password') return 'required';
  return issue.code === 'custom' ? 'unchanged' : 'tooShort';
}

/** After `noAnswer` the password may have changed, because only the response may have been lost. */
export function classifyPasswordFailure(error: unknown): PasswordFailure {
  if (error instanceof TransportError) return 'noAnswer';
  if (!(error instanceof ApiError)) return 'refused';
  if (error.status === 429) return 'rateLimit';
  return error.fields?.current_password ? 'wrongPassword' : 'refused';
}
