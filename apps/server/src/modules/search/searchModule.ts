import { searchResultSchema, userSearchQuerySchema } from '@shortroll/contracts/users';
import type { App } from '../../http/App.ts';
import { type RemoteLookup, searchUsers } from './userSearch.ts';

export function registerSearchModule(app: App, lookUpRemote: RemoteLookup): void {
    app.get(
        '/users',
        { schema: { querystring: userSearchQuerySchema, response: { 200: searchResultSchema } } },
        ({ viewer, query }) => searchUsers(app.context, viewer, query.query, lookUpRemote),
    );
}
