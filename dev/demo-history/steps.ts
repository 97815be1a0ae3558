import type { Role } from '@toeboard/shared';
import type { DemoStep, FixtureName } from './types';

export function editRecord(day: number, actor: Role, fields: object): DemoStep {
  return { day, actor, fields };
}

export function setSeverity(day: number, likelihood: number, consequence: number): DemoStep {
  return editRecord(day, 'supervisor', { likelihood, consequence });
}

export function approveReport(day: number, actor: Role = 'supervisor'): DemoStep {
  return { day, actor, transition: 'approve' };
}

export function rejectReport(day: number, reason: string): DemoStep {
  return { day, actor: 'supervisor', transition: 'reject', fields: { reason } };
}

export function resubmitReport(day: number): DemoStep {
  return { day, actor: 'worker', transition: 'resubmit' };
}

export function closeRecord(day: number, actor: Role = 'supervisor', reason?: string): DemoStep {
  return { day, actor, transition: 'close', fields: { reason } };
}

export function completeAction(
  day: number,
  actor: Role,
  note: string,
  media?: FixtureName[],
): DemoStep {
  return { day, actor, transition: 'complete', fields: { completion_note: note }, media };
}

export function reopenAction(day: number, actor: Role, reason: string): DemoStep {
  return { day, actor, transition: 'reopen', fields: { reason } };
}

export function cancelInspection(day: number, reason: string): DemoStep {
  return { day, actor: 'supervisor', transition: 'cancel', fields: { reason } };
}
