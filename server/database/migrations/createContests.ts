import type { ColumnDefinitionBuilder, Migration } from 'kysely';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const ownedBy = (target: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(target).onDelete('cascade');

export const createContests: Migration = {
  async up({ schema }) {
    const table = (name: string) =>
      schema
        .createTable(name)
        .ifNotExists()
        .addColumn('id', 'text', (column) => column.primaryKey());
    const uploads = (name: string) =>
      table(name)
        .addColumn('userId', 'text', ownedBy('user.id'))
        .addColumn('uploadId', 'text', required)
        .addColumn('audioId', 'text', (column) => column.unique().references('audioFiles.id'))
        .addColumn('title', 'text', required)
        .addColumn('durationMs', 'integer', required)
        .addColumn('sizeBytes', 'integer', required)
        .addColumn('waveform', 'text', required)
        .addColumn('termsVersion', 'text', required)
        .addColumn('createdAt', 'text', required)
        .addUniqueConstraint(`${name}_once_an_upload`, ['userId', 'uploadId']);
    const index = (name: string, on: string, columns: string[]) =>
      schema.createIndex(name).ifNotExists().on(on).columns(columns);

    const steps = [
      table('audioFiles').addColumn('createdAt', 'text', required),
      table('contests')
        .addColumn('title', 'text', required)
        .addColumn('summary', 'text', required)
        .addColumn('rules', 'text', required)
        .addColumn('prize', 'text', required)
        .addColumn('selectionMethod', 'text', required)
        .addColumn('winnerCount', 'integer', required)
        .addColumn('opensAt', 'text', required)
        .addColumn('closesAt', 'text', required)
        .addColumn('awardAt', 'text', required)
        .addColumn('closedAt', 'text')
        .addColumn('termsVersion', 'text', required)
        .addColumn('demo', 'integer', required),
      schema
        .createTable('contestTerms')
        .ifNotExists()
        .addColumn('contestId', 'text', ownedBy('contests.id'))
        .addColumn('version', 'text', required)
        .addColumn('text', 'text', required)
        .addPrimaryKeyConstraint('contestTerms_key', ['contestId', 'version']),
      uploads('entries')
        .addColumn('contestId', 'text', ownedBy('contests.id'))
        .addColumn('state', 'text', required)
        .addColumn('reason', 'text')
        .addUniqueConstraint('entries_one_a_user', ['contestId', 'userId']),
      index('entries_in_order', 'entries', ['contestId', 'createdAt', 'id']),
      index('entries_by_state', 'entries', ['contestId', 'state', 'createdAt', 'id']),
      uploads('takes').addColumn('credit', 'text', required).addColumn('trackId', 'text'),
      table('reports')
        .addColumn('takeId', 'text', ownedBy('takes.id'))
        .addColumn('reason', 'text', required)
        .addColumn('details', 'text', required)
        .addColumn('createdAt', 'text', required),
      index('reports_by_take', 'reports', ['takeId', 'createdAt']),
    ];
    for (const step of steps) await step.execute();
  },
};
