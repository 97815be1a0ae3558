import { cancelInspection, closeRecord, completeAction } from './steps';
import type { DemoInspection } from './types';

const YARD_SCAFFOLD = { checklist: 'scaffold', site: 'north-yard', assignee: 'worker' } as const;
const RIVERSIDE_SCAFFOLD = {
  checklist: 'scaffold',
  site: 'riverside',
  assignee: 'supervisor',
} as const;
const DEPOT_FORKLIFT = { checklist: 'forklift', site: 'depot', assignee: 'worker' } as const;
const RIVERSIDE_LADDER = { checklist: 'ladder', site: 'riverside', assignee: 'worker' } as const;

export const CONSTRUCTION_INSPECTIONS: DemoInspection[] = [
  { ...YARD_SCAFFOLD, day: -95, dueDay: -88, completedDay: -88 },
  {
    ...DEPOT_FORKLIFT,
    day: -68,
    dueDay: -61,
    completedDay: -61,
    answers: {
      mirrors: {
        result: 'fail',
        note: 'The left mirror is cracked across the middle.',
        action: {
          day: -61,
          raiser: 'worker',
          owner: 'supervisor',
          dueDay: -56,
          title: 'Replace the forklift’s left mirror',
          description: 'It is hard to see bay 2 when reversing.',
          steps: [
            completeAction(-58, 'supervisor', 'New mirror fitted.'),
            closeRecord(-57, 'worker'),
          ],
        },
      },
    },
  },
  { ...RIVERSIDE_SCAFFOLD, day: -50, dueDay: -44, completedDay: -42 },
  {
    ...RIVERSIDE_LADDER,
    day: -34,
    dueDay: -27,
    completedDay: -27,
    answers: { locks: { result: 'na' }, rope: { result: 'na', note: 'Single-section ladder.' } },
  },
  {
    ...RIVERSIDE_SCAFFOLD,
    day: -23,
    dueDay: -16,
    steps: [cancelInspection(-17, 'The site is closed for high winds.')],
  },
  { ...DEPOT_FORKLIFT, day: -20, dueDay: -13, completedDay: -13 },
  {
    ...YARD_SCAFFOLD,
    day: -13,
    dueDay: -6,
    completedDay: -6,
    answers: {
      'toe-boards': {
        result: 'fail',
        note: 'Missing on the east edge of level 3, above the walkway.',
        media: ['scaffold-dusk.jpg'],
        action: {
          day: -6,
          owner: 'worker',
          dueDay: 4,
          title: 'Fit a toe board on the east edge of level 3',
          description: 'Keep the walkway below closed until it is on.',
        },
      },
      gates: { result: 'na', note: 'The loading bay has been taken down.' },
    },
  },
  {
    ...RIVERSIDE_LADDER,
    site: 'north-yard',
    day: -2,
    completedDay: -2,
    answers: {
      feet: {
        result: 'fail',
        note: 'Ladder 14 has lost a rubber foot. Tagged and taken out of use.',
      },
    },
  },
  { ...DEPOT_FORKLIFT, day: -10, dueDay: -3 },
  { ...RIVERSIDE_SCAFFOLD, day: -8, dueDay: -1 },
  { ...RIVERSIDE_LADDER, day: -7, dueDay: 0 },
];
