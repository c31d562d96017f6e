import {useEffect, useState} from 'react';
import {useStores} from '../common/app_context';

/** Returns the text around the first match of `words` in the note, or null. */
export function useSnippet(note, words) {
  const {searchStore} = useStores();
  const [result, setResult] = useState(null);
  const isSearching = words.length > 0;

  useEffect(() => {
    if (!isSearching) {
      return undefined;
    }
    let isCurrent = true;
    searchStore.loadSnippet(note.localId, words).then(snippet => {
      if (isCurrent) {
        setResult({note, snippet});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [isSearching, note, searchStore, words]);

  // The list recycles cards, so the result can belong to another note.
  return isSearching && result?.note === note ? result.snippet : null;
}
