import { expect, it } from 'vitest';
import { buildTenantConfig } from '../../../../test/support/builders';
import { calculateSeverity } from './riskScore';

const matrix = buildTenantConfig().severity_matrix;

it.each([
  [1, 1, 1, 'Low'],
  [2, 2, 4, 'Low'],
  [1, 5, 5, 'Medium'],
  [4, 3, 12, 'High'],
  [5, 5, 25, 'Critical'],
  [null, 3, null, null],
  [4, null, null, null],
])(
  'gives likelihood %s and consequence %s the score %s and label %s',
  (likelihood, consequence, score, label) => {
    expect(calculateSeverity({ likelihood, consequence }, matrix)).toEqual({
      risk_score: score,
      severity_label: label,
    });
  },
);

it('gives a score without a label when the matrix is unknown', () => {
  expect(calculateSeverity({ likelihood: 4, consequence: 3 }, undefined)).toEqual({
    risk_score: 12,
    severity_label: null,
  });
});
