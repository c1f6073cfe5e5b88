import type { Files } from '@/services/types';

export const files: Files = {
    async appendToForm(form, fieldName, uri) {
        form.append(fieldName, await (await fetch(uri)).blob());
    },
};
