import type { Dialogs } from '@/services/types';

type DialogButton = { label: string; onSelect?: () => void };

function createElement(tagName: string, textContent: string): HTMLElement {
    return Object.assign(document.createElement(tagName), { textContent });
}

function showDialog(title: string, message: string, buttons: DialogButton[]): void {
    const dialog = document.createElement('dialog');
    dialog.append(createElement('h2', title), createElement('p', message));
    for (const { label, onSelect } of buttons) {
        dialog.appendChild(createElement('button', label)).addEventListener('click', () => {
            dialog.close();
            onSelect?.();
        });
    }
    dialog.addEventListener('close', () => dialog.remove());
    document.body.appendChild(dialog).showModal();
}

export const dialogs: Dialogs = {
    openSystemSettings: () =>
        showDialog('Settings', 'A phone opens its system settings here.', [{ label: 'OK' }]),
    showMessage: (title, message) => showDialog(title, message, [{ label: 'OK' }]),
    showOptions: ({ title, message = '', options }) =>
        showDialog(title, message, [...options, { label: 'Cancel' }]),
};
