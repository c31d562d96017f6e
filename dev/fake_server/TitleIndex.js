import {incrementTitle} from './file_names';

/** The titles in use in one category. */
export class TitleIndex {
  titles = new Set();

  // Where numbering resumes for each requested title. Without it, n notes with
  // one title would take n² steps.
  lastReservedTitles = new Map();

  /** Returns `requestedTitle`, or its first numbered variant that is unused. */
  reserveTitle(requestedTitle) {
    let title = this.lastReservedTitles.get(requestedTitle) ?? requestedTitle;
    while (this.titles.has(title)) {
      title = incrementTitle(title);
    }
    this.titles.add(title);
    this.lastReservedTitles.set(requestedTitle, title);
    return title;
  }

  releaseTitle(title) {
    this.titles.delete(title);
    this.lastReservedTitles.clear();
  }
}
