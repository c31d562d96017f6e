// WatermelonDB never evicts a record that it has fetched or created, which
// would keep the text of every note in memory. So all reads return raw rows,
// and a record serves only as the handle for writing a whole row.
import {Q} from '@nozbe/watermelondb';
import {sanitizedRaw} from '@nozbe/watermelondb/RawRecord';

/** Returns raw rows, in which SQLite represents a boolean as 0 or 1. */
export function fetchRows(database, table, ...clauses) {
  return database.get(table).query(clauses).unsafeFetchRaw();
}

async function fetchRecords(database, {table, updated = [], removedIds = []}) {
  const ids = [...updated.map(row => row.id), ...removedIds];
  if (ids.length === 0) {
    return new Map();
  }
  const query = database.get(table).query(Q.where('id', Q.oneOf(ids)));
  const records = await query.fetch();
  return new Map(records.map(record => [record.id, record]));
}

function prepareRecords(database, tableChange, recordsById) {
  const {table, created = [], updated = [], removedIds = []} = tableChange;
  const collection = database.get(table);
  return [
    ...created.map(row => collection.prepareCreateFromDirtyRaw(row)),
    ...updated.map(row =>
      recordsById.get(row.id).prepareUpdate(record => {
        record._raw = sanitizedRaw(row, collection.schema);
      }),
    ),
    ...removedIds.map(id => recordsById.get(id).prepareDestroyPermanently()),
  ];
}

/**
 * Writes `tableChanges`, a list of `{table, created, updated, removedIds}`, in
 * one transaction. Call it inside `database.write`.
 */
export async function writeRows(database, tableChanges) {
  const recordMaps = await Promise.all(
    tableChanges.map(tableChange => fetchRecords(database, tableChange)),
  );
  const records = tableChanges.flatMap((tableChange, index) =>
    prepareRecords(database, tableChange, recordMaps[index]),
  );
  if (records.length === 0) {
    return;
  }
  await database.batch(records);
  for (const record of records) {
    record._raw = {id: record.id};
  }
}
