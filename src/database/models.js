import {Model} from '@nozbe/watermelondb';
import {TableName} from './schema';

// The models have no fields, because rows.js reads and writes whole raw rows.
export const modelClasses = Object.values(TableName).map(
  tableName =>
    class extends Model {
      static table = tableName;
    },
);
