import camelCase from 'lodash/camelCase';
import mapKeys from 'lodash/mapKeys';
import snakeCase from 'lodash/snakeCase';
import {fetchRows, writeRows} from './rows';
import {schema, TableName} from './schema';

function readAccount(row) {
  const columns = Object.values(schema.tables[TableName.ACCOUNTS].columns);
  return Object.fromEntries(
    columns.map(({name, type}) => [
      camelCase(name),
      type === 'boolean' ? Boolean(row[name]) : row[name],
    ]),
  );
}

/** Stores the one account, without its app password. */
export class AccountRepository {
  constructor(database) {
    this.database = database;
  }

  async getAccount() {
    const [row] = await fetchRows(this.database, TableName.ACCOUNTS);
    return row ? readAccount(row) : null;
  }

  /** Creates the account, or updates only the given `fields`. */
  saveAccount(fields) {
    return this.database.write(async () => {
      const table = TableName.ACCOUNTS;
      const [storedRow] = await fetchRows(this.database, table);
      const row = {
        ...storedRow,
        ...mapKeys(fields, (_value, field) => snakeCase(field)),
      };
      await writeRows(this.database, [
        storedRow ? {table, updated: [row]} : {table, created: [row]},
      ]);
      return this.getAccount();
    });
  }
}
