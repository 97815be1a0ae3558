import { CONSTRUCTION_TENANT } from './constructionTenant';
import { QUARRY_TENANT } from './quarryTenant';

export type * from './types';
export * from './users';
export { CONSTRUCTION_TENANT, QUARRY_TENANT };

export const DEMO_TENANTS = [CONSTRUCTION_TENANT, QUARRY_TENANT];
