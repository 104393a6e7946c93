import { splitFoldedWords } from '@tele/contract/common';
import { dictionary } from '@zxcvbn-ts/language-common';

const CONTEXT_WORDS = ['teleexpertise', 'telemedecine', 'telemedicine', 'hopital', 'docteur'];
const COMMON_PASSWORDS = new Set([...dictionary['passwords-common'], ...CONTEXT_WORDS]);

const CHARACTER_SEQUENCES = [
  '01234567890123456789',
  'abcdefghijklmnopqrstuvwxyz',
  'azertyuiopqsdfghjklmwxcvbn',
  'qwertyuiopasdfghjklzxcvbnm',
];

const SHORT_REPEATED_PATTERN = /^(.{1,6})\1+$/s;

/**
 * True for a listed password, a keyboard sequence or one of the user's own `names`, also when it is
 * repeated or has digits and punctuation added, as in "Password2027!".
 */
export function isCommonPassword(password: string, names: string[]): boolean {
  const compactPassword = splitFoldedWords(password).join('');
  const stem = compactPassword.replace(/^\d+|\d+$/g, '').replace(/^(.+?)\1+$/, '$1');
  const nameVariants = names.map(splitFoldedWords).flatMap(listNameVariants);
  const isGuessable = (text: string): boolean =>
    COMMON_PASSWORDS.has(text) ||
    nameVariants.includes(text) ||
    CHARACTER_SEQUENCES.some((sequence) => sequence.includes(text));
  return (
    SHORT_REPEATED_PATTERN.test(password) ||
    [password.toLowerCase(), compactPassword, stem].filter(Boolean).some(isGuessable)
  );
}

/** Each word alone, and joined with the words after it. */
function listNameVariants(words: string[]): string[] {
  return words.flatMap((word, index) => [word, words.slice(index).join('')]);
}
