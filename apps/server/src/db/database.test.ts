import { expect, it } from 'vitest';
import { createTestApp } from '../testing/testApp.ts';

// drizzle-kit cannot express WITHOUT ROWID, so a generated table rebuild would drop it.
it('keeps the clustered tables WITHOUT ROWID after all migrations', async () => {
    const tables = (await createTestApp()).context.db.$client.pragma('table_list');

    const tableNames = tables.filter((table) => table.wr === 1).map((table) => table.name);

    expect(tableNames.sort()).toEqual(['blocks', 'feed_entries', 'follows', 'likes']);
});
