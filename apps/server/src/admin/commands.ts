import { loginRequestSchema } from '@shortroll/contracts/auth';
import { normalizeHandle } from '@shortroll/contracts/users';
import { and, eq } from 'drizzle-orm';
import { formatTimestamp } from '../clock.ts';
import type { AppContext } from '../context.ts';
import { type Actor, actors } from '../db/schema/actors.ts';
import { posts } from '../db/schema/posts.ts';
import { requireFound } from '../http/ApiError.ts';
import { issueResetCode } from '../modules/auth/passwordReset.ts';
import { setPostHidden } from '../modules/posts/postUpdates.ts';
import { setActorStatus } from '../modules/users/actorStatus.ts';
import { writeBackup } from './backup.ts';

type Command = {
    argumentName: string;
    /** Returns the text to print, if there is any. */
    runCommand: (context: AppContext, argument: string) => Promise<void> | string | void;
};

function getActorByHandle({ db }: AppContext, handle: string): Actor {
    const actor = db
        .select()
        .from(actors)
        .where(eq(actors.handle, normalizeHandle(handle)))
        .get();
    return requireFound(actor, `handle ${handle}`);
}

function setRole(context: AppContext, handle: string, role: Actor['role']): void {
    const { id } = getActorByHandle(context, handle);
    context.db.update(actors).set({ role }).where(eq(actors.id, id)).run();
}

function unsuspendActor(context: AppContext, handle: string): void {
    setActorStatus(context, getActorByHandle(context, handle), 'active');
}

function listHiddenPosts(context: AppContext, handle: string): string {
    const { id } = getActorByHandle(context, handle);
    const hiddenPosts = context.db
        .select()
        .from(posts)
        .where(and(eq(posts.authorId, id), eq(posts.status, 'hidden')))
        .all();
    return hiddenPosts
        .map((post) => `${post.publicId} ${formatTimestamp(post.createdAt)}`)
        .join('\n');
}

function unhidePost(context: AppContext, publicId: string): void {
    const post = context.db.select().from(posts).where(eq(posts.publicId, publicId)).get();
    setPostHidden(context, requireFound(post, `post ${publicId}`).id, false);
}

const COMMANDS: Record<string, Command> = {
    'grant-moderator': {
        argumentName: 'handle',
        runCommand: (context, handle) => setRole(context, handle, 'moderator'),
    },
    'revoke-moderator': {
        argumentName: 'handle',
        runCommand: (context, handle) => setRole(context, handle, 'member'),
    },
    unsuspend: { argumentName: 'handle', runCommand: unsuspendActor },
    'list-hidden': { argumentName: 'handle', runCommand: listHiddenPosts },
    unhide: { argumentName: 'post-id', runCommand: unhidePost },
    'reset-code': {
        argumentName: 'email',
        runCommand: (context, email) =>
            issueResetCode(context, loginRequestSchema.shape.email.parse(email)),
    },
    backup: { argumentName: 'output-directory', runCommand: writeBackup },
};

/** Returns the text to print. Throws the usage text if `commandLine` is invalid. */
export async function runAdminCommand(context: AppContext, commandLine: string[]): Promise<string> {
    const [commandName = '', argument] = commandLine;
    const command = COMMANDS[commandName];
    if (!command || argument === undefined || commandLine.length > 2) {
        const usageLines = Object.entries(COMMANDS).map(
            ([name, { argumentName }]) => `  npm run admin -- ${name} <${argumentName}>`,
        );
        throw new Error(['usage:', ...usageLines].join('\n'));
    }
    return (await command.runCommand(context, argument)) ?? 'done';
}
