export { ActionCard } from './ActionCard';
export { DueDateField } from './form/DueDateField';
export { getDueDateError } from './form/getDueDateError';
export { LinkedActionRow } from './LinkedActionRow';
export { LinkedActionsCard } from './LinkedActionsCard';
export { useRaiseAction } from './useRaiseAction';
export { UserSelectField } from './UserSelectField';
