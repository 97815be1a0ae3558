import fc from 'fast-check';
import { ACTION_COMMANDS } from './actionCommands';
import { cancelRunElsewhere } from './cancelRunElsewhere';
import { DEVICE_COMMANDS } from './deviceCommands';
import { DRAFT_COMMANDS } from './draftCommands';
import { EDIT_COMMANDS } from './editCommands';
import { FAULT_COMMANDS } from './faultCommands';
import { INSPECTION_COMMANDS } from './inspectionCommands';
import { QUEUE_COMMANDS } from './queueCommands';
import { REVIEW_COMMANDS } from './reviewCommands';
import { SESSION_COMMANDS } from './sessionCommands';

export const commandArbitrary = fc.oneof(
  ...DRAFT_COMMANDS,
  ...EDIT_COMMANDS,
  ...REVIEW_COMMANDS,
  ...ACTION_COMMANDS,
  ...INSPECTION_COMMANDS,
  cancelRunElsewhere,
  ...QUEUE_COMMANDS,
  ...DEVICE_COMMANDS,
  ...SESSION_COMMANDS,
  ...FAULT_COMMANDS,
);
