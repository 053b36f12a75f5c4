import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseNote } from '../../clinical/input/text';
import { EARLIEST_BIRTH } from '../../clinical/input/times';
import { FeedWeightFields, SideField } from '../../components/feeds/FeedFields';
import FeedResult from '../../components/feeds/FeedResult';
import NoteField from '../../components/forms/NoteField';
import SaveButton from '../../components/forms/SaveButton';
import Button from '../../components/ui/Button';
import DateTimeField from '../../components/ui/DateTimeField';
import Message from '../../components/ui/Message';
import { formatError } from '../../format/errors';
import { formatDraft, formatDraftTime } from '../../format/feeds';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useStoreSelector } from '../../store/hooks';
import { space } from '../../theme';

/** What changes at each keystroke. It reaches the fields directly, so the screen around them holds still. */
export const FeedFormContext = createContext(null);

/** What is kept of the feed on screen. It says "kept" only once the store holds the pre weight. */
function DraftNotice({ draft, notice, hasFailed, onDiscard }) {
  const isStored = useStoreSelector(({ drafts }) => drafts.some(({ id }) => id === draft?.id));
  const now = useNow();
  let warning;
  if (notice === 'lapsed') warning = t('draft.lapsed');
  else if (draft && hasFailed) warning = t('draft.notKept');
  else if (!isStored) return null;
  else if (notice === 'leftOver')
    warning = t('draft.leftOver', { time: formatDraftTime(draft, now) });

  return (
    <View testID="feed-draft" style={styles.notice}>
      <View style={styles.text}>
        <Message
          tone={warning ? 'amber' : 'neutral'}
          text={warning ?? formatDraft(draft, now, 'kept')}
        />
      </View>
      {draft && (
        <Button testID="draft-discard" kind="tile" label={t('draft.discard')} onPress={onDiscard} />
      )}
    </View>
  );
}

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
        error={formatError(parseNote(note))}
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

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1, flexBasis: 170 },
});
