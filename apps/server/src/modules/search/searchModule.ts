import { userListSchema, userSearchQuerySchema } from '@shortroll/contracts/users';
import type { App } from '../../http/App.ts';
import { searchByHandlePrefix } from './handleSearch.ts';

export function registerSearchModule(app: App): void {
    const { db } = app.context;

    app.get(
        '/users',
        { schema: { querystring: userSearchQuerySchema, response: { 200: userListSchema } } },
        ({ viewer, query }) => ({ users: searchByHandlePrefix(db, viewer.id, query.query) }),
    );
}
