import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import {fetchRows} from './rows';
import {TableName} from './schema';

export async function fetchLocalCategories(database) {
  const rows = await fetchRows(database, TableName.LOCAL_CATEGORIES);
  return rows.map(row => row.path);
}

/**
 * Sets the local categories to `newPaths` (by default the stored ones) without
 * `usedPaths`. Returns `{paths, tableChange}`, or null when nothing changes.
 */
export async function diffLocalCategories(database, {newPaths, usedPaths}) {
  if (!newPaths && usedPaths.length === 0) {
    return null;
  }
  const rows = await fetchRows(database, TableName.LOCAL_CATEGORIES);
  const oldPaths = rows.map(row => row.path);
  const paths = difference(uniq(newPaths ?? oldPaths), usedPaths);
  const created = difference(paths, oldPaths).map(path => ({path}));
  const removedIds = rows
    .filter(row => !paths.includes(row.path))
    .map(row => row.id);
  if (created.length === 0 && removedIds.length === 0) {
    return null;
  }
  return {
    paths,
    tableChange: {table: TableName.LOCAL_CATEGORIES, created, removedIds},
  };
}
