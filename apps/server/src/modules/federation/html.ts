import escapeHtml from 'escape-html';
import { compile } from 'html-to-text';

const convertHtml = compile({
    wordwrap: false,
    limits: { maxDepth: 50 },
    selectors: [
        { selector: 'a', options: { ignoreHref: true } },
        { selector: 'img', format: 'skip' },
    ],
});

export function truncateText(text: string, maxCodePoints: number): string {
    return Array.from(text.trim()).slice(0, maxCodePoints).join('');
}

export function convertHtmlToText(
    html: { toString(): string } | null,
    maxCodePoints: number,
): string {
    return truncateText(convertHtml(html?.toString() ?? ''), maxCodePoints);
}

export function convertTextToHtml(text: string): string {
    return text === '' ? '' : `<p>${escapeHtml(text).replaceAll('\n', '<br>')}</p>`;
}
