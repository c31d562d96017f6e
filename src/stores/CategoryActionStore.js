import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {
  getParentPath,
  isInCategory,
  joinCategoryPath,
  normalizeCategoryName,
  replaceCategoryPrefix,
} from '../utils/category_path';
import {formatCategory, formatCount} from '../utils/format';
import {describeSkippedNotes, getCategoryNameError} from './action_messages';
import {flowWithErrorMessage} from './flow_with_error_message';

function describeDeletion({noteCount, children}) {
  if (noteCount === 0) {
    return 'It has no notes.';
  }
  const consequence = `Its ${formatCount(noteCount, 'note')} will move to Uncategorised.`;
  return children.length > 0
    ? `Its sub-categories will be deleted too. ${consequence}`
    : consequence;
}

/** What the user can do to a category. `category` is a node of the tree. */
export const CategoryActionStore = types
  .model('CategoryActionStore')
  .actions(self => {
    const {categoryRepository} = getEnv(self);

    function askName(props) {
      return getRoot(self).dialogStore.askText({
        label: 'Category name',
        getError: getCategoryNameError,
        ...props,
      });
    }

    function showResult(message, {skippedCount}) {
      getRoot(self).snackbarStore.showMessage(
        skippedCount > 0
          ? `${message}. ${describeSkippedNotes(skippedCount, 'moved')}`
          : message,
      );
    }

    return {
      /** Resolves to the new category's path, or to undefined when cancelled. */
      addCategory: flowWithErrorMessage(self, function* (optionalParentPath) {
        const {categoryStore} = getRoot(self);
        const getPath = (text, isInParent) =>
          joinCategoryPath(
            isInParent ? optionalParentPath : '',
            normalizeCategoryName(text),
          );
        const answer = yield askName({
          title: 'New category',
          getError: (text, isInParent) =>
            getCategoryNameError(text) ??
            (categoryStore.hasCategory(getPath(text, isInParent))
              ? 'This category already exists.'
              : null),
          confirmLabel: 'Add',
          optionLabel: optionalParentPath
            ? `Inside ${formatCategory(optionalParentPath)}`
            : null,
        });
        if (!answer) {
          return undefined;
        }
        const path = getPath(answer.text, answer.isOptionChecked);
        yield categoryRepository.addCategory(path);
        categoryStore.expandAncestors(path);
        return path;
      }),

      /** Resolves to the chosen or new path, or to undefined when cancelled. */
      pickCategory: flow(function* ({title, selectedPath}) {
        const answer = yield getRoot(self).dialogStore.askCategory({
          title,
          selectedPath,
        });
        return answer?.isNew
          ? yield self.addCategory(selectedPath)
          : answer?.path;
      }),

      renameCategory: flowWithErrorMessage(self, function* ({path, name}) {
        const {categoryStore, dialogStore} = getRoot(self);
        const answer = yield askName({
          title: 'Rename category',
          confirmLabel: 'Rename',
          initialText: name,
        });
        const newName = answer ? normalizeCategoryName(answer.text) : name;
        if (newName === name) {
          return;
        }
        const newPath = joinCategoryPath(getParentPath(path), newName);
        if (categoryStore.hasCategory(newPath)) {
          const isConfirmed = yield dialogStore.askConfirmation({
            title: `Merge with “${newName}”?`,
            message: `“${newName}” already exists. The notes in “${name}” will move into it.`,
            confirmLabel: 'Merge',
          });
          if (!isConfirmed) {
            return;
          }
        }
        const result = yield categoryRepository.renameCategory(path, newPath);
        categoryStore.replacePaths(oldPath =>
          replaceCategoryPrefix(oldPath, path, newPath),
        );
        showResult(`Renamed to “${newName}”`, result);
      }),

      deleteCategory: flowWithErrorMessage(self, function* (category) {
        const {categoryStore, dialogStore} = getRoot(self);
        const isConfirmed = yield dialogStore.askConfirmation({
          title: `Delete “${category.name}”?`,
          message: describeDeletion(category),
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (!isConfirmed) {
          return;
        }
        const result = yield categoryRepository.deleteCategory(category.path);
        categoryStore.replacePaths(path =>
          path && isInCategory(path, category.path) ? null : path,
        );
        showResult('Category deleted', result);
      }),
    };
  });
