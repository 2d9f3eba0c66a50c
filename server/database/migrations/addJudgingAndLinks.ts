import type { Migration } from 'kysely';
import { ownedBy, required } from './createContests';

const NEW_COLUMNS = { takes: 'remixLink', contests: 'pictureVersion', entries: 'winnerMailedAt' };

export const addJudgingAndLinks: Migration = {
  async up({ schema, introspection }) {
    const tables = await introspection.getTables();
    for (const [table, column] of Object.entries(NEW_COLUMNS)) {
      // SQLite has no "add column if not exists".
      const added = tables.some(
        ({ name, columns }) => name === table && columns.some((each) => each.name === column),
      );
      if (!added) await schema.alterTable(table).addColumn(column, 'text').execute();
    }

    const steps = [
      schema
        .createTable('prizePictures')
        .addColumn('contestId', 'text', (column) => ownedBy('contests.id')(column).primaryKey())
        .addColumn('jpeg', 'text', required),
      schema
        .createTable('bans')
        .addColumn('key', 'text', (column) => column.primaryKey())
        .addColumn('contestId', 'text', (column) => column.references('contests.id').onDelete('cascade')),
      schema
        .createTable('uploadsInHand')
        .addColumn('audioId', 'text', (column) => ownedBy('audioFiles.id')(column).primaryKey())
        .addColumn('userId', 'text', required)
        .addColumn('destination', 'text', required)
        .addColumn('sizeBytes', 'integer', required)
        .addColumn('heldUntil', 'text', required),
      ...['takes', 'entries'].map((table) =>
        schema.createIndex(`${table}_by_upload`).on(table).column('uploadId'),
      ),
    ];
    for (const step of steps) await step.ifNotExists().execute();
  },
};
