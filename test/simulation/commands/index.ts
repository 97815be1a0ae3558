import fc from 'fast-check';
import { DEVICE_COMMANDS } from './deviceCommands';
import { DRAFT_COMMANDS } from './draftCommands';
import { EDIT_COMMANDS } from './editCommands';
import { FAULT_COMMANDS } from './faultCommands';
import { QUEUE_COMMANDS } from './queueCommands';
import { SESSION_COMMANDS } from './sessionCommands';

export const commandArbitrary = fc.oneof(
  ...DRAFT_COMMANDS,
  ...EDIT_COMMANDS,
  ...QUEUE_COMMANDS,
  ...DEVICE_COMMANDS,
  ...SESSION_COMMANDS,
  ...FAULT_COMMANDS,
);
