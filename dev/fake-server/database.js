import { randomUUID } from 'node:crypto';

/** `criteria` is a predicate, or an object of required field values. */
function createPredicate(criteria = {}) {
  if (typeof criteria === 'function') return criteria;
  return (row) => Object.entries(criteria).every(([field, value]) => row[field] === value);
}

/** In-memory tables of live rows: assigning to a field of a returned row updates it. */
export function createDatabase() {
  const rowsByTable = new Map();
  let lastTransaction = Promise.resolve();

  function getTable(name) {
    const getRows = () => rowsByTable.get(name) ?? [];
    return {
      insert(fields) {
        const row = { ...fields, id: fields.id ?? randomUUID() };
        rowsByTable.set(name, [...getRows(), row]);
        return row;
      },
      find: (criteria) => getRows().find(createPredicate(criteria)),
      filter: (criteria) => getRows().filter(createPredicate(criteria)),
      remove(criteria) {
        const isRemoved = createPredicate(criteria);
        rowsByTable.set(
          name,
          getRows().filter((row) => !isRemoved(row)),
        );
      },
    };
  }

  async function runWithRollback(task) {
    const snapshot = [...rowsByTable].map(([name, rows]) => [
      name,
      rows.map((row) => ({ ...row })),
    ]);
    try {
      return await task();
    } catch (error) {
      rowsByTable.clear();
      for (const [name, rows] of snapshot) rowsByTable.set(name, rows);
      throw error;
    }
  }

  return {
    getTable,

    /** Runs `task` after every earlier transaction, and undoes its changes if it throws. */
    runTransaction(task) {
      const runTask = () => runWithRollback(task);
      lastTransaction = lastTransaction.then(runTask, runTask);
      return lastTransaction;
    },

    removeUser(userId) {
      for (const name of rowsByTable.keys()) getTable(name).remove({ userId });
      getTable('users').remove({ id: userId });
    },
  };
}
