import type { Files } from './types';

export const files: Files = {
    async appendToForm(form, fieldName, uri) {
        // React Native streams a { uri } part from disk. The DOM typings know only Blob parts.
        const filePart = { uri, name: fieldName, type: 'application/octet-stream' };
        form.append(fieldName, filePart as unknown as Blob);
    },
};
