import {foldText} from './search_text';

// Keyed by `textsById`, so that a result is released with its texts.
const lastSearches = new WeakMap();

/** Typing usually extends the query, which leaves only the last matches to test. */
function getCandidates(summaries, words, lastSearch) {
  const isNarrower =
    lastSearch?.summaries === summaries &&
    lastSearch.words.every(lastWord =>
      words.some(word => word.includes(lastWord)),
    );
  return isNarrower ? lastSearch.matches : summaries;
}

/**
 * Returns the `summaries` whose text in the Map `textsById` has each of the
 * folded `words`. Neither collection may be mutated between calls.
 */
export function filterSummaries(summaries, textsById, words) {
  const candidates = getCandidates(
    summaries,
    words,
    lastSearches.get(textsById),
  );
  const matches = candidates.filter(({localId, locked, title}) => {
    // The text of a note that was just locked is in textsById until it is reloaded.
    const text = locked ? foldText(title) : textsById.get(localId);
    return words.every(word => text?.includes(word));
  });
  lastSearches.set(textsById, {summaries, words, matches});
  return matches;
}
