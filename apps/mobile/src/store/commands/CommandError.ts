export type CommandErrorCode =
  | 'storage_failed'
  | 'config_missing'
  | 'draft_missing'
  | 'media_processing'
  | 'media_limit_reached'
  | 'file_too_large'
  | 'video_too_long';

/** A command that changed nothing. Screens map `code` to the user's text. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
  readonly code: CommandErrorCode;

  constructor(code: CommandErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
