const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set to the server origin at build time');
}

export const API_URL = apiUrl.replace(/\/$/, '');
