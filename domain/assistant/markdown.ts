interface TextSpan {
  text: string;
  isBold: boolean;
}

export interface MarkdownBlock {
  type: 'heading' | 'paragraph' | 'listItem';
  /** `•` or `1.` for a list item; otherwise null. */
  marker: string | null;
  spans: TextSpan[];
}

const HEADING_PATTERN = /^#{1,6}(\s+|$)/;
const BULLET_PATTERN = /^[-*+•](\s+|$)/;
const NUMBER_PATTERN = /^(\d{1,2})[.)]\s+/;
const RULE_PATTERN = /^([-*_]\s*){3,}$/;

/** Keeps the text of links, italics and code. Model output never becomes a tappable link. */
function removeUnsupportedMarkup(text: string): string {
  return text
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/\*(\S(?:[^*]*\S)?)\*/g, '$1')
    .replace(/`|\*$/g, '');
}

/** An unclosed `**` is bold to the end of the line, so a partial stream shows no asterisks. */
function parseSpans(line: string): TextSpan[] {
  return line
    .split('**')
    .map((text, index) => ({ text: removeUnsupportedMarkup(text), isBold: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

function parseLine(line: string): MarkdownBlock {
  if (HEADING_PATTERN.test(line)) {
    return { type: 'heading', marker: null, spans: parseSpans(line.replace(HEADING_PATTERN, '')) };
  }
  if (BULLET_PATTERN.test(line)) {
    return { type: 'listItem', marker: '•', spans: parseSpans(line.replace(BULLET_PATTERN, '')) };
  }
  const itemNumber = NUMBER_PATTERN.exec(line)?.[1];
  if (itemNumber) {
    const spans = parseSpans(line.replace(NUMBER_PATTERN, ''));
    return { type: 'listItem', marker: `${itemNumber}.`, spans };
  }
  return { type: 'paragraph', marker: null, spans: parseSpans(line) };
}

/** Parses the Markdown subset that the model is asked to write: headings, bold and lists. */
export function parseMarkdown(text: string): MarkdownBlock[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => !RULE_PATTERN.test(line))
    .map(parseLine)
    .filter(({ spans }) => spans.length > 0);
}
