export { ActionCard } from './ActionCard';
export { DueDateField } from './form/DueDateField';
export { LinkedActionRow } from './LinkedActionRow';
export { LinkedActionsCard } from './LinkedActionsCard';
export { useRaiseAction } from './useRaiseAction';
export { UserSelectField } from './UserSelectField';
