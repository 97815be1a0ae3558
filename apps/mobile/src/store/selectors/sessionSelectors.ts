import { createSelector } from '@reduxjs/toolkit';
import { hasModule, type Module, type User } from '@toeboard/shared';
import type { SessionEndReason } from '../../sync/sessionTokens';
import type { RootState } from '../rootReducer';
import { joinConfig } from '../slices/configSlice';
import type { Metadata } from '../slices/metadataSlice';

/** Null until the configuration has been loaded once. */
export const selectConfig = createSelector(
  [(state: RootState) => state.config.entities],
  joinConfig,
);

/** The signed-in user, with the name and role from the latest configuration. */
export const selectUser = createSelector(
  [(state: RootState) => state.session.user, selectConfig],
  (user, config): User => ({ ...user, ...config?.users.find(({ id }) => id === user.id) }),
);

export const selectUsersById = createSelector(
  [selectConfig],
  (config) => new Map(config?.users.map((user) => [user.id, user])),
);

export const selectSitesById = createSelector(
  [selectConfig],
  (config) => new Map(config?.sites.map((site) => [site.id, site])),
);

export function selectHasModule(state: RootState, module: Module): boolean {
  const config = selectConfig(state);
  return config !== null && hasModule(config.tenant, selectUser(state).role, module);
}

export function selectSessionEndReason(state: RootState): SessionEndReason | null {
  return state.session.endReason;
}

export function selectMetadata(state: RootState): Metadata {
  return state.metadata.entities;
}
