import {reaction} from 'mobx';
import {useEffect, useRef, useState} from 'react';
import {SPACING} from '../../theme/layout';
import {Timer} from '../../utils/Timer';
import {useServices} from '../common/app_context';
import {DraftPreview} from './draft_preview';

const UPDATE_DELAY_MS = 300;

/** Shows the draft at the cursor, once typing pauses. */
export function LivePreview({draft}) {
  const {clock} = useServices();
  const previewRef = useRef(null);
  const [{text, cursorOffset}, setSnapshot] = useState({
    text: draft.text,
    cursorOffset: draft.cursorOffset,
  });

  useEffect(() => {
    const timer = new Timer(clock);
    const stopReaction = reaction(
      () => ({text: draft.text, cursorOffset: draft.cursorOffset}),
      snapshot => timer.start(() => setSnapshot(snapshot), UPDATE_DELAY_MS),
    );
    return () => {
      stopReaction();
      timer.cancel();
    };
  }, [clock, draft]);

  useEffect(() => {
    previewRef.current.scrollToOffset(cursorOffset);
  }, [cursorOffset]);

  return (
    <DraftPreview
      bottomPadding={SPACING.lg}
      content={text}
      draft={draft}
      initialOffset={cursorOffset}
      previewRef={previewRef}
      variant="live"
    />
  );
}
