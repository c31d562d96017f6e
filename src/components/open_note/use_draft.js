import {useEffect, useState} from 'react';
import {useStores} from '../common/app_context';

/**
 * Opens the note, or a new one if `localId` is null, while the screen is
 * mounted. Every way of leaving unmounts the screen, and so saves the note.
 */
export function useDraft({localId, searchQuery}) {
  const {openNoteStore} = useStores();
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    const openedDraft =
      localId === null
        ? openNoteStore.openNewDraft()
        : openNoteStore.openDraft(localId, searchQuery);
    setDraft(openedDraft);
    return () => {
      openNoteStore.closeDraft(openedDraft);
    };
  }, [localId, openNoteStore, searchQuery]);

  return draft;
}
