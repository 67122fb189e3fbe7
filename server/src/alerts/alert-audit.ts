import type { Alert, AuditAction } from '@turnout/contract';
import type { NewAuditEntry } from '../records/audit';
import type { AlertRow } from './alerts.tables';

type Step = 'opened' | 'answered' | 'ended';

const auditActionFor: Record<Alert['kind'], Record<Step, AuditAction>> = {
  critical: {
    opened: 'alert_sent',
    answered: 'alert_acknowledged',
    ended: 'alert_ended',
  },
  mayday: {
    opened: 'mayday_raised',
    answered: 'mayday_acknowledged',
    ended: 'mayday_cleared',
  },
  roll_call: {
    opened: 'roll_call_started',
    answered: 'roll_call_answered',
    ended: 'roll_call_ended',
  },
};

/** The audit entry for a step in an alert's life. */
export const createAuditEntry = (
  alert: AlertRow,
  step: Step,
  actorId: string | null,
  detail: NewAuditEntry['detail'] = {},
): NewAuditEntry => ({
  orgId: alert.orgId,
  action: auditActionFor[alert.kind][step],
  actorId,
  subjectId: alert.kind === 'mayday' ? alert.senderId : null,
  detail: { alertId: alert.id, ...detail },
});
