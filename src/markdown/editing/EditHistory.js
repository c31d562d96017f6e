const MAX_STEP_COUNT = 1000;
const MAX_TOTAL_CODE_UNITS = 4 * 1024 * 1024;

function getStepSize(step) {
  return step.removedText.length + step.insertedText.length;
}

// A keyboard inserts at most one word and its space. More is a paste.
function isKeystroke(step) {
  return /^\S{0,40}\s?$/.test(step.insertedText);
}

/** Typing is grouped by word, and deleting by run of deletions. */
function canMergeSteps(previous, next) {
  const previousEnd = previous.start + previous.insertedText.length;
  const nextEnd = next.start + next.removedText.length;
  if (previous.insertedText === '') {
    return next.insertedText === '' && nextEnd === previousEnd;
  }
  if (next.removedText === '') {
    const startsWord =
      /\s$/.test(previous.insertedText) && /^\S/.test(next.insertedText);
    return next.start === previousEnd && !startsWord;
  }
  // Autocorrect, IME composition and Backspace rewrite the current word.
  return next.start >= previous.start && nextEnd <= previousEnd;
}

function mergeSteps(previous, next) {
  const merged = {...previous, selectionAfter: next.selectionAfter};
  if (previous.insertedText === '') {
    const removedText = next.removedText + previous.removedText;
    return {...merged, start: next.start, removedText};
  }
  const index = next.start - previous.start;
  const insertedText =
    previous.insertedText.slice(0, index) +
    next.insertedText +
    previous.insertedText.slice(index + next.removedText.length);
  return {...merged, insertedText};
}

function invertStep(step) {
  return {
    start: step.start,
    removedText: step.insertedText,
    insertedText: step.removedText,
    selectionBefore: step.selectionAfter,
    selectionAfter: step.selectionBefore,
  };
}

/**
 * Undo and redo stacks of steps. A step holds only the text that changed:
 * {start, removedText, insertedText, selectionBefore, selectionAfter}.
 */
export class EditHistory {
  #undoSteps = [];
  #redoSteps = [];
  #isTyping = false;

  get canUndo() {
    return this.#undoSteps.length > 0;
  }

  get canRedo() {
    return this.#redoSteps.length > 0;
  }

  /** Records a step that is undone on its own. */
  recordStep(step) {
    this.#undoSteps.push(step);
    this.#redoSteps = [];
    this.#isTyping = false;
    this.#evictOldSteps();
  }

  /** Records a step that may be grouped with the typing around it. */
  recordTyping(step) {
    if (!isKeystroke(step)) {
      this.recordStep(step);
      return;
    }
    const previous = this.#undoSteps.at(-1);
    const merged =
      this.#isTyping && canMergeSteps(previous, step)
        ? mergeSteps(previous, step)
        : null;
    // A merged step that changes nothing would make Undo appear broken.
    if (merged && merged.insertedText !== merged.removedText) {
      this.#undoSteps[this.#undoSteps.length - 1] = merged;
    } else {
      this.recordStep(step);
    }
    this.#isTyping = true;
  }

  /** `applyStep(step)` returns false to leave the history unchanged. */
  undo(applyStep) {
    this.#revertLastStep(this.#undoSteps, this.#redoSteps, applyStep);
  }

  redo(applyStep) {
    this.#revertLastStep(this.#redoSteps, this.#undoSteps, applyStep);
  }

  #revertLastStep(sourceSteps, targetSteps, applyStep) {
    if (sourceSteps.length === 0) {
      return;
    }
    const step = invertStep(sourceSteps.at(-1));
    if (applyStep(step)) {
      sourceSteps.pop();
      targetSteps.push(step);
      this.#isTyping = false;
    }
  }

  #evictOldSteps() {
    const steps = this.#undoSteps;
    let totalSize = steps.reduce((sum, step) => sum + getStepSize(step), 0);
    while (steps.length > MAX_STEP_COUNT || totalSize > MAX_TOTAL_CODE_UNITS) {
      totalSize -= getStepSize(steps.shift());
    }
  }
}
