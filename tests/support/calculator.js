import { atAge } from './examples';
import { currentDraft, feedDraftReducer, initialDraftState } from '../../clinical/feedDraft';

export const minute = (count) => atAge(5 + count / 1440);

/** A calculator whose `restart` keeps only what would be stored. */
export function calculator(patientId) {
  let [clock, ids] = [0, 0];
  const open = (drafts, id) => initialDraftState({ drafts, patientId: id, now: minute(clock) });
  const self = {
    state: open([], patientId),
    send(type, fields) {
      self.state = feedDraftReducer(self.state, {
        type,
        id: `d${(ids += 1)}`,
        now: minute(clock),
        ...fields,
      });
      return self;
    },
    pre: (...texts) => texts.reduce((_, text) => self.send('preTyped', { text }), self),
    post: (...texts) => texts.reduce((_, text) => self.send('postTyped', { text }), self),
    leave: () => self.send('fieldLeft'),
    choose: (id) => self.send('patientChanged', { patientId: id }),
    wait(minutes) {
      clock += minutes;
      return self;
    },
    restart(id) {
      self.state = open(JSON.parse(JSON.stringify(self.state.drafts)), id);
      return self;
    },
    draft: () => currentDraft(self.state),
  };
  return self;
}
