export const INVITE_CODE_LENGTH = 6;

/** Uppercase letters and digits, without the easily confused 0, O, 1 and I. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const CODE_SOURCE = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}`;
const CODE_PATTERN = new RegExp(`^${CODE_SOURCE}$`);
const LINK_PATTERN = new RegExp(`/JOIN/(${CODE_SOURCE})(?![A-Z0-9])`, 'g');
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]/gu;

/** Reads a code in any case and with any separators, or from the link in a pasted invite. */
export function parseInviteCode(text: string): string | null {
  const uppercaseText = text.toUpperCase();
  // An invite names the pool before its link, and a pool name can itself look like a link.
  const linkedCode = [...uppercaseText.matchAll(LINK_PATTERN)].at(-1)?.[1];
  if (linkedCode) return linkedCode;

  const typedCode = uppercaseText.replace(SEPARATOR_PATTERN, '');
  return CODE_PATTERN.test(typedCode) ? typedCode : null;
}
