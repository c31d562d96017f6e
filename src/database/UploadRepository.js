import {Q} from '@nozbe/watermelondb';
import {v4 as createUuid} from 'uuid';
import {fetchRows, writeRows} from './rows';
import {TableName} from './schema';

/** An upload that is done has no row. */
export const UploadState = Object.freeze({
  QUEUED: 'queued',
  UPLOADING: 'uploading',
  FAILED: 'failed',
});

function parseUploadRow(row) {
  return {
    id: row.id,
    noteLocalId: row.note_local_id,
    localFilePath: row.local_file_path,
    mimeType: row.mime_type,
    remotePath: row.remote_path,
    state: row.state,
    attempts: row.attempts,
  };
}

export class UploadRepository {
  #database;

  constructor(database) {
    this.#database = database;
  }

  async getUploads() {
    const rows = await fetchRows(this.#database, TableName.PENDING_UPLOADS);
    return rows.map(parseUploadRow);
  }

  /** `localFilePath` is relative to `fileStorage.rootDirectory`, which iOS moves. */
  createUpload({noteLocalId, localFilePath, mimeType, remotePath}) {
    const row = {
      id: createUuid(),
      note_local_id: noteLocalId ?? '',
      local_file_path: localFilePath,
      mime_type: mimeType,
      remote_path: remotePath,
      state: UploadState.QUEUED,
      attempts: 0,
    };
    return this.#database.write(() => this.#writeRows({created: [row]}));
  }

  updateUpload(id, {state, attempts}) {
    return this.#database.write(async () => {
      const rows = await fetchRows(
        this.#database,
        TableName.PENDING_UPLOADS,
        Q.where('id', id),
      );
      await this.#writeRows({
        updated: rows.map(row => ({...row, state, attempts})),
      });
    });
  }

  deleteUpload(id) {
    return this.#database.write(() => this.#writeRows({removedIds: [id]}));
  }

  #writeRows(change) {
    return writeRows(this.#database, [
      {table: TableName.PENDING_UPLOADS, ...change},
    ]);
  }
}
