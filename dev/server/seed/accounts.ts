export const SEED_PASSWORD = 'shortroll';

export type SeedAccount = {
    handle: string;
    displayName: string;
    bio: string;
    isPrivate: boolean;
    /** Printed beside the login. */
    note?: string;
};

export const SEED_ACCOUNTS: SeedAccount[] = [
    {
        handle: 'maya',
        displayName: 'Maya Lindqvist',
        bio: 'Mountains, mostly. Sometimes lunch.',
        isPrivate: true,
        note: 'start here: more than a page of unseen posts; a moderator',
    },
    {
        handle: 'theo',
        displayName: 'Theo Okafor',
        bio: 'Up before the sun, asleep by nine.',
        isPrivate: false,
    },
    {
        handle: 'ines',
        displayName: 'Inês Carvalho',
        bio: 'Happiest near salt water 🌊',
        isPrivate: true,
    },
    {
        handle: 'kenji',
        displayName: 'Kenji Mori',
        bio: 'Night walks and long exposures.',
        isPrivate: false,
    },
    {
        handle: 'priya',
        displayName: 'Priya Raman',
        bio: 'Always takes the window seat.',
        isPrivate: true,
    },
    { handle: 'omar', displayName: 'Omar Haddad', bio: 'Collecting horizons.', isPrivate: false },
    {
        handle: 'lucia',
        displayName: 'Lucía Ferrer',
        bio: 'One photo a day, no retakes.',
        isPrivate: false,
    },
    {
        handle: 'noah',
        displayName: 'Noah Bergmann',
        bio: 'New here. Say hi!',
        isPrivate: true,
        note: 'follows no one; has asked to follow Maya',
    },
];

export function getSeedEmail(handle: string): string {
    return `${handle}@example.com`;
}
