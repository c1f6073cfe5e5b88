import { EventEmitter } from 'node:events';
import type { AppDependencies } from './context.ts';
import type { DomainEvents } from './events.ts';
import type { App } from './http/App.ts';
import { createHttpServer } from './http/httpServer.ts';
import { JobQueue } from './jobs/JobQueue.ts';
import { registerAccountsModule } from './modules/accounts/accountsModule.ts';
import { registerAccessControl } from './modules/auth/accessControl.ts';
import { registerAuthModule } from './modules/auth/authModule.ts';
import { registerCommentsModule } from './modules/comments/commentsModule.ts';
import { registerDiagnosticsModule } from './modules/diagnostics/diagnosticsModule.ts';
import { registerFederationModule } from './modules/federation/federationModule.ts';
import { registerFeedModule } from './modules/feed/feedModule.ts';
import { registerFollowsModule } from './modules/follows/followsModule.ts';
import { registerLikesModule } from './modules/likes/likesModule.ts';
import { registerMediaModule } from './modules/media/mediaModule.ts';
import { registerMessagesModule } from './modules/messages/messagesModule.ts';
import { registerModerationModule } from './modules/moderation/moderationModule.ts';
import { registerNotificationsModule } from './modules/notifications/notificationsModule.ts';
import { registerPostsModule } from './modules/posts/postsModule.ts';
import { RealtimeHub } from './modules/realtime/RealtimeHub.ts';
import { registerRealtimeModule } from './modules/realtime/realtimeModule.ts';
import { registerSearchModule } from './modules/search/searchModule.ts';
import { registerUsersModule } from './modules/users/usersModule.ts';

/** Builds the server. Jobs run from `app.ready()` on, and `app.close()` closes the database. */
export async function buildApp(dependencies: AppDependencies): Promise<App> {
    const { config, db, clock } = dependencies;
    const app = await createHttpServer(config);
    const jobQueue = new JobQueue(db, clock, app.log);
    app.decorate('context', {
        ...dependencies,
        jobQueue,
        events: new EventEmitter<DomainEvents>(),
        realtime: new RealtimeHub(),
    });

    await registerRealtimeModule(app);
    registerAccessControl(app);
    registerAuthModule(app);
    registerUsersModule(app);
    registerFollowsModule(app);
    await registerMediaModule(app);
    registerPostsModule(app);
    registerLikesModule(app);
    registerFeedModule(app);
    registerCommentsModule(app);
    registerNotificationsModule(app);
    registerMessagesModule(app);
    registerModerationModule(app);
    registerAccountsModule(app);
    registerDiagnosticsModule(app);
    const lookUpRemote = registerFederationModule(app);
    registerSearchModule(app, lookUpRemote);

    app.addHook('onReady', () => jobQueue.start());
    app.addHook('onClose', async () => {
        await jobQueue.stop();
        db.$client.close();
    });
    return app;
}
