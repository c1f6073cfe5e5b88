import { idParamsSchema } from '@shortroll/contracts/common';
import { currentUserSchema, profileSchema, profileUpdateSchema } from '@shortroll/contracts/users';
import type { App } from '../../http/App.ts';
import { serializeCurrentUser } from './actors.ts';
import { getProfile } from './profiles.ts';
import { updateProfile } from './profileUpdates.ts';

export function registerUsersModule(app: App): void {
    const { context } = app;

    app.get(
        '/me',
        { config: { access: 'session' }, schema: { response: { 200: currentUserSchema } } },
        ({ viewer }) => serializeCurrentUser(viewer),
    );

    app.patch(
        '/me',
        {
            config: { access: 'active' },
            schema: { body: profileUpdateSchema, response: { 200: currentUserSchema } },
        },
        ({ viewer, body }) => serializeCurrentUser(updateProfile(context, viewer, body)),
    );

    app.get(
        '/users/:id',
        { schema: { params: idParamsSchema, response: { 200: profileSchema } } },
        ({ viewer, params }) => getProfile(context.db, viewer.id, params.id),
    );
}
