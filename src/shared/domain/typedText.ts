/** What is stored for typed text: composed accents, no outer spaces, and null for nothing. */
export const cleanText = (text: string): string | null => text.normalize('NFC').trim() || null;
