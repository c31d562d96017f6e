import {schemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

// WatermelonDB erases the database when a schema version has no migration, so
// every change to schema.js needs a new version and an entry here.
export const migrations = schemaMigrations({migrations: []});
