import { addMedia, applyTransition, getActionMediaOwner } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { buildAction, buildRuleContext, generateId } from '../../../../../../test/support/builders';
import { partitionActionMedia } from './actionCompletion';

const context = buildRuleContext();
const hazardPhoto = { id: generateId(), kind: 'photo' };
const repairPhoto = { id: generateId(), kind: 'photo' };

/** `context.actor` raises the action with one photo, and `actor` completes it with another. */
function buildCompletedAction(actor) {
  const id = generateId();
  const media = addMedia([], [hazardPhoto], getActionMediaOwner(id, context.actor));
  const table = 'corrective_actions';
  return applyTransition(
    { table, record: buildAction(context, { id, media }) },
    { table, transition: 'complete', completion_note: 'Fitted', media: [repairPhoto] },
    { ...context, actor },
  ).record;
}

describe('partitionActionMedia', () => {
  it("separates the owner's evidence from the raiser's photos", () => {
    const action = buildCompletedAction({ ...context.actor, id: generateId() });
    expect(partitionActionMedia(action)).toMatchObject({
      generalMedia: [hazardPhoto],
      completionMedia: [repairPhoto],
    });
  });

  it('separates the evidence when the raiser did the work', () => {
    expect(partitionActionMedia(buildCompletedAction(context.actor))).toMatchObject({
      generalMedia: [hazardPhoto],
      completionMedia: [repairPhoto],
    });
  });
});
