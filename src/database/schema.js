import {appSchema, tableSchema} from '@nozbe/watermelondb';

export const TableName = Object.freeze({
  ACCOUNTS: 'accounts',
  NOTES: 'notes',
  NOTE_SUMMARIES: 'note_summaries',
  NOTE_CONTENTS: 'note_contents',
  NOTE_SEARCH_TEXTS: 'note_search_texts',
  NOTE_VERSIONS: 'note_versions',
  LOCKED_TITLES: 'locked_titles',
  LOCAL_CATEGORIES: 'local_categories',
  PENDING_UPLOADS: 'pending_uploads',
});

// Each text has a row of its own, so that the list loads no content and no row
// reaches Android's limit of 2 MB.
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: TableName.ACCOUNTS,
      columns: [
        {name: 'server_url', type: 'string'},
        {name: 'login_name', type: 'string'},
        {name: 'user_id', type: 'string'},
        {name: 'display_name', type: 'string'},
        {name: 'notes_path', type: 'string'},
        {name: 'notes_api_version', type: 'string'},
        {name: 'last_sync_at', type: 'number', isOptional: true},
        {name: 'is_revoked', type: 'boolean'},
        {name: 'prune_before', type: 'number', isOptional: true},
        {name: 'note_count_at_mass_deletion', type: 'number', isOptional: true},
      ],
    }),
    tableSchema({
      name: TableName.NOTES,
      columns: [
        {name: 'remote_id', type: 'number', isOptional: true, isIndexed: true},
        {name: 'etag', type: 'string', isOptional: true},
        {name: 'title', type: 'string'},
        {name: 'category', type: 'string'},
        {name: 'favourite', type: 'boolean'},
        {name: 'readonly', type: 'boolean'},
        {name: 'locked', type: 'boolean', isIndexed: true},
        {name: 'modified', type: 'number'},
        {name: 'sync_state', type: 'string', isIndexed: true},
        {name: 'failure_code', type: 'string', isOptional: true},
        {name: 'notice_code', type: 'string', isOptional: true},
        {
          name: 'conflict_source_id',
          type: 'string',
          isOptional: true,
          isIndexed: true,
        },
      ],
    }),
    // In these three tables, a row has the id of its note. A tombstone has
    // neither a summary nor a search text.
    tableSchema({
      name: TableName.NOTE_SUMMARIES,
      columns: [
        // An index has one column, so this combines favourite and modified.
        {name: 'sort_key', type: 'number', isIndexed: true},
        // The time to read the whole list grows with the number of columns.
        {name: 'json', type: 'string'},
      ],
    }),
    tableSchema({
      name: TableName.NOTE_CONTENTS,
      columns: [{name: 'text', type: 'string'}],
    }),
    tableSchema({
      name: TableName.NOTE_SEARCH_TEXTS,
      columns: [{name: 'text', type: 'string'}],
    }),
    // The base and attempts of a dirty note, and the base of a conflict copy.
    tableSchema({
      name: TableName.NOTE_VERSIONS,
      columns: [
        {name: 'note_local_id', type: 'string', isIndexed: true},
        {name: 'kind', type: 'string'},
        {name: 'version_index', type: 'number'},
        {name: 'title', type: 'string'},
        // Null when it equals the note's content.
        {name: 'content', type: 'string', isOptional: true},
        {name: 'category', type: 'string'},
        {name: 'favourite', type: 'boolean'},
        {name: 'modified', type: 'number'},
      ],
    }),
    // The titles of notes that were locked when they were removed.
    tableSchema({
      name: TableName.LOCKED_TITLES,
      columns: [{name: 'title', type: 'string'}],
    }),
    tableSchema({
      name: TableName.LOCAL_CATEGORIES,
      columns: [{name: 'path', type: 'string'}],
    }),
    tableSchema({
      name: TableName.PENDING_UPLOADS,
      columns: [
        {name: 'note_local_id', type: 'string', isIndexed: true},
        {name: 'local_file_path', type: 'string'},
        {name: 'mime_type', type: 'string'},
        {name: 'remote_path', type: 'string'},
        {name: 'state', type: 'string'},
        {name: 'attempts', type: 'number'},
      ],
    }),
  ],
});
