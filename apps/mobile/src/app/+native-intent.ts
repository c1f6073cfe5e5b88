/** On Android, the sign-in redirect also arrives as a link, which must not navigate. */
export function redirectSystemPath({ path }: { path: string }): string | null {
    return path.includes('oauthredirect') ? null : path;
}
