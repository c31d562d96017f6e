import {isInCategory, replaceCategoryPrefix} from '../utils/category_path';
import {fetchLocalCategories} from './local_categories';
import {changeWritableNotes, moveNote} from './note_edits';
import {fetchIdsInCategory, matchListedIds} from './note_queries';

/**
 * The server knows a category only through its notes, so only the categories
 * that no note uses yet have rows of their own.
 */
export class CategoryRepository {
  constructor({database, noteRepository}) {
    this.database = database;
    this.noteRepository = noteRepository;
  }

  /** Calls `listener` with the local categories whenever they change. */
  subscribe(listener) {
    return this.noteRepository.subscribe(({localCategories}) => {
      if (localCategories) {
        listener(localCategories);
      }
    });
  }

  getLocalCategories() {
    return this.database.read(() => fetchLocalCategories(this.database));
  }

  addCategory(path) {
    return this.noteRepository.runTransaction(async transaction => {
      const paths = await fetchLocalCategories(this.database);
      transaction.setLocalCategories([...paths, path]);
    });
  }

  renameCategory(oldPath, newPath) {
    return this.replaceCategory(oldPath, path =>
      replaceCategoryPrefix(path, oldPath, newPath),
    );
  }

  deleteCategory(path) {
    return this.replaceCategory(path, () => '');
  }

  /** Replaces `oldPath` and each path below it by `getNewPath(path)`. */
  replaceCategory(oldPath, getNewPath) {
    return this.noteRepository.runTransaction(async transaction => {
      const paths = await fetchLocalCategories(this.database);
      transaction.setLocalCategories(
        paths
          .map(path => (isInCategory(path, oldPath) ? getNewPath(path) : path))
          .filter(path => path !== ''),
      );
      const localIds = await fetchIdsInCategory(this.database, oldPath);
      const notes = await transaction.getNotes(matchListedIds(localIds));
      return changeWritableNotes(notes, note =>
        transaction.putNote(moveNote(note, getNewPath(note.category))),
      );
    });
  }
}
