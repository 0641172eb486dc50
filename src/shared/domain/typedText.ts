/** What is stored for typed text: composed accents, no outer spaces, and null for nothing. */
export const cleanText = (text: string): string | null => text.normalize('NFC').trim() || null;

export const tidyName = (name: string): string => (cleanText(name) ?? '').replace(/\s+/g, ' ');

/** Two names with the same key are one exercise or one technique. */
export const nameKey = (name: string): string => tidyName(name).toLowerCase();
