export const LIST_SCOPES = ['mine', 'everyone'] as const;

export type ListScope = (typeof LIST_SCOPES)[number];
