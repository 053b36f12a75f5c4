import { createContext, use } from 'react';

import DraftNotice from './DraftNotice';
import { parseNote } from '../../clinical/input/text';
import { EARLIEST_BIRTH } from '../../clinical/input/times';
import { FeedWeightFields, SideField } from '../../components/feeds/FeedFields';
import FeedResult from '../../components/feeds/FeedResult';
import NoteField from '../../components/forms/NoteField';
import SaveButton from '../../components/forms/SaveButton';
import DateTimeField from '../../components/ui/DateTimeField';
import { problemText } from '../../format/problems';
import { t } from '../../i18n';

/** What changes at each keystroke. It reaches the fields directly, so the screen around them holds still. */
export const FeedFormContext = createContext(null);

export function CalculatorFields({ patient, send }) {
  const birthAt = patient?.birthAt;
  const { values, draft, notice, hasFailed, wasRefused, preview, discard } = use(FeedFormContext);
  const { pre, post, side, at, note } = values;
  const { warning, typing, setTyping, timeError } = preview;
  return (
    <>
      <FeedWeightFields
        pre={pre}
        post={post}
        wasRefused={wasRefused}
        onChange={(name, text) => send(`${name}Typed`, { text })}
        onBlur={() => send('fieldLeft')}
        warning={warning}
        typing={typing}
        onTypingChange={setTyping}
      />
      <DraftNotice draft={draft} notice={notice} hasFailed={hasFailed} onDiscard={discard} />
      <SideField value={side} onChange={(chosen) => send('sideChosen', { side: chosen })} />
      <DateTimeField
        // An open wheel remembers a time, which must not reach the next baby.
        key={patient?.id}
        testID="feed-at"
        label={t('feed.time')}
        earliest={birthAt ?? EARLIEST_BIRTH}
        value={at}
        onChange={(chosen) => send('timeChosen', { at: chosen, birthAt })}
        error={timeError}
      />
      <NoteField
        testID="feed-note"
        value={note}
        onChange={(text) => send('noteTyped', { text })}
        error={problemText(parseNote(note))}
      />
    </>
  );
}

export function CalculatorFooter({ hasPatient }) {
  const { preview, save } = use(FeedFormContext);
  return (
    <>
      <FeedResult result={preview.result} />
      <SaveButton
        testID="feed-save"
        label={t(hasPatient ? 'feed.save' : 'feed.saveTo')}
        onSave={save}
        showWarning={preview.showWarning}
      />
    </>
  );
}
