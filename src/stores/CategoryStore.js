import sumBy from 'lodash/sumBy';
import {observable} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {buildCategoryTree, getParentPath} from '../utils/category_path';

function flattenTree(nodes, isExpanded, depth = 0) {
  return nodes.flatMap(node => [
    {...node, depth},
    ...(isExpanded(node.path)
      ? flattenTree(node.children, isExpanded, depth + 1)
      : []),
  ]);
}

/** The category tree, with the rows that are selected and expanded. */
export const CategoryStore = types
  .model('CategoryStore')
  .volatile(() => ({localPaths: [], expandedPaths: observable.set()}))
  .views(self => ({
    get selectedPath() {
      return getRoot(self).preferenceStore.selectedCategory;
    },
    // The selected category keeps its row after its last note has left it.
    get tree() {
      const emptyPaths = [...self.localPaths, self.selectedPath].filter(
        Boolean,
      );
      return buildCategoryTree(
        getRoot(self).noteListStore.summaries,
        emptyPaths,
      );
    },
    get allRows() {
      return flattenTree(self.tree, () => true);
    },
    get visibleRows() {
      return flattenTree(self.tree, path => self.expandedPaths.has(path));
    },
    get uncategorisedCount() {
      const {summaries} = getRoot(self).noteListStore;
      return summaries.length - sumBy(self.tree, 'noteCount');
    },
    hasCategory(path) {
      return self.allRows.some(row => row.path === path);
    },
  }))
  .actions(self => ({
    load: flow(function* () {
      self.localPaths =
        yield getEnv(self).categoryRepository.getLocalCategories();
      self.expandAncestors(self.selectedPath ?? '');
    }),

    setLocalPaths(localPaths) {
      self.localPaths = localPaths;
    },

    selectCategory(selectedCategory) {
      return getRoot(self).preferenceStore.setPreferences({selectedCategory});
    },

    toggleExpanded(path) {
      if (self.expandedPaths.has(path)) {
        self.expandedPaths.delete(path);
      } else {
        self.expandedPaths.add(path);
      }
    },

    expandAncestors(path) {
      for (
        let ancestor = getParentPath(path);
        ancestor !== '';
        ancestor = getParentPath(ancestor)
      ) {
        self.expandedPaths.add(ancestor);
      }
    },

    /** Applies `getNewPath` to the selected and expanded paths. */
    replacePaths(getNewPath) {
      self.expandedPaths.replace([...self.expandedPaths].map(getNewPath));
      if (self.selectedPath) {
        self.selectCategory(getNewPath(self.selectedPath));
      }
    },

    reset() {
      self.localPaths = [];
      self.expandedPaths.clear();
    },
  }));
