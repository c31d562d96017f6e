import {useState} from 'react';

/** The state that FindBar and MarkdownPreview share. */
export function useFind(initialQuery = '') {
  const [query, setQuery] = useState(initialQuery);
  const [matchCount, setMatchCount] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(0);
  // A sync can remove the selected match.
  const activeMatchIndex = selectedIndex < matchCount ? selectedIndex : 0;

  function moveSelection(step) {
    if (matchCount > 0) {
      setSelectedIndex((activeMatchIndex + step + matchCount) % matchCount);
    }
  }

  return {
    query,
    matchCount,
    activeMatchIndex,
    setMatchCount,
    setQuery(newQuery) {
      setQuery(newQuery);
      setSelectedIndex(0);
    },
    selectNextMatch: () => moveSelection(1),
    selectPreviousMatch: () => moveSelection(-1),
  };
}
