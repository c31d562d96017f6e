import {createHash} from 'node:crypto';
import {
  assertValidNotePath,
  sanitizeCategory,
  sanitizeTitle,
} from './file_names';
import {HttpError} from './HttpError';
import {TitleIndex} from './TitleIndex';

const DEFAULT_FIELDS = {
  content: '',
  favorite: false,
  readonly: false,
  isUnreadable: false,
  isOpenInWebEditor: false,
};

export function computeHash(text) {
  return createHash('md5').update(text).digest('hex');
}

function computeEtag(note) {
  const {id, title, category, content, favorite, modified, readonly} = note;
  return computeHash(
    JSON.stringify([
      id,
      title,
      category,
      content,
      favorite,
      modified,
      readonly,
    ]),
  );
}

function sanitizePath({title, category}) {
  const path = {
    title: sanitizeTitle(title),
    category: sanitizeCategory(category),
  };
  assertValidNotePath(path);
  return path;
}

/**
 * The notes of one account, as immutable records. `changedAt` is the server
 * time of a note's last change, which pruning and chunks use, not `modified`.
 */
export class NotesDirectory {
  notesById = new Map();
  titleIndexes = new Map();

  constructor({clock, createId}) {
    this.clock = clock;
    this.createId = createId;
  }

  getUnixTime() {
    return Math.floor(this.clock.getTime() / 1000);
  }

  getNotes() {
    return Array.from(this.notesById.values());
  }

  getNote(id) {
    const note = this.notesById.get(id);
    if (!note) {
      throw new HttpError(404, `No note has id ${id}`);
    }
    return note;
  }

  createNote({title = '', category = '', modified, ...fields}) {
    return this.storeNote({
      ...DEFAULT_FIELDS,
      ...fields,
      ...this.reservePath(sanitizePath({title, category})),
      id: this.createId(),
      modified: modified || this.getUnixTime(),
    });
  }

  updateNote(id, fields) {
    const oldNote = this.getNote(id);
    const note = {...oldNote, ...fields};
    if (note.content !== oldNote.content) {
      note.modified = fields.modified ?? this.getUnixTime();
    }
    if (note.title === oldNote.title && note.category === oldNote.category) {
      return this.storeNote(note);
    }
    const path = sanitizePath(note);
    this.releasePath(oldNote);
    return this.storeNote({...note, ...this.reservePath(path)});
  }

  deleteNote(id) {
    this.releasePath(this.getNote(id));
    this.notesById.delete(id);
  }

  markAllChanged() {
    const changedAt = this.getUnixTime();
    this.getNotes().forEach(note => this.storeNote({...note, changedAt}));
  }

  storeNote(fields) {
    const note = {...fields, content: fields.content.replaceAll('\uFEFF', '')};
    note.etag = computeEtag(note);
    if (note.etag !== fields.etag) {
      note.changedAt = this.getUnixTime();
    }
    this.notesById.set(note.id, Object.freeze(note));
    return note;
  }

  reservePath({title, category}) {
    if (!this.titleIndexes.has(category)) {
      this.titleIndexes.set(category, new TitleIndex());
    }
    const titleIndex = this.titleIndexes.get(category);
    return {title: titleIndex.reserveTitle(title), category};
  }

  releasePath({title, category}) {
    this.titleIndexes.get(category).releaseTitle(title);
  }
}
