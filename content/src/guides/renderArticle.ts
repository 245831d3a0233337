import { applyFrenchTypography } from '@lutrin/lexicon';
import MarkdownIt, { type Token } from 'markdown-it';
import addSuperscript from 'markdown-it-sup';

export interface RenderedArticle {
  html: string;
  plainText: string;
}

const BOX_MARKER_PATTERN = /^\[!(RULE|NOTE|WARNING|REGION|MODEL)\]$/;
const EXAMPLE_KINDS: Record<string, string> = { '✓ ': 'right', '✗ ': 'wrong' };
const BASELINE_CHARACTERS = 'abcdefghijklmnoprstuvwxyz0123456789';
const SUPERSCRIPT_CHARACTERS = 'ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ⁰¹²³⁴⁵⁶⁷⁸⁹';

const markdown = new MarkdownIt()
  .use(addSuperscript)
  .disable(['image', 'code', 'fence', 'hr', 'strikethrough']);

/** React Native cannot raise a span, so superscripts become Unicode modifier letters. */
function raiseText(text: string): string {
  return text.normalize('NFD').replace(/\P{M}/gu, (character) => {
    const raised = SUPERSCRIPT_CHARACTERS[BASELINE_CHARACTERS.indexOf(character)];
    if (!raised)
      throw new Error(`Character "${character}" of superscript "${text}" has no raised form`);
    return raised;
  });
}

/** Moves a box's marker, the first line of its first paragraph, to the blockquote's class. */
function markBox(blockquote: Token, children: Token[]): string {
  const kind = BOX_MARKER_PATTERN.exec(children[0]?.content ?? '')?.[1]?.toLowerCase();
  if (!kind) throw new Error(`Blockquote "${children[0]?.content}" has no box marker`);
  children.splice(0, 2);
  blockquote.attrSet('class', kind);
  return kind;
}

function markExample(listItem: Token, firstText: Token): void {
  const kind = EXAMPLE_KINDS[firstText.content.slice(0, 2)];
  if (!kind) return;
  listItem.attrSet('class', kind);
  firstText.content = firstText.content.slice(2);
}

function rewriteInline(
  children: Token[],
  isModel: boolean,
  resolveLink: (href: string) => string,
): void {
  children.forEach((token, index) => {
    if (token.type === 'text') {
      if (token.content.includes('**')) throw new Error(`Unclosed emphasis in "${token.content}"`);
      token.content =
        children[index - 1]?.type === 'sup_open'
          ? raiseText(token.content)
          : applyFrenchTypography(token.content);
    }
    if (token.type === 'softbreak' && isModel) token.type = 'hardbreak';
    if (token.type === 'link_open')
      token.attrSet('href', resolveLink(String(token.attrGet('href'))));
    if (token.tag === 'sup') token.hidden = true;
  });
}

/** Converts an article's Markdown. `resolveLink` gives the `href` of a link in the result. */
export function renderArticle(
  source: string,
  resolveLink: (href: string) => string,
): RenderedArticle {
  const tokens = markdown.parse(source, {});
  let boxKind: string | null = null;
  tokens.forEach((token, index) => {
    const firstInline = tokens[index + 2]?.children ?? [];
    if (token.type === 'blockquote_open') boxKind = markBox(token, firstInline);
    if (token.type === 'blockquote_close') boxKind = null;
    if (token.type === 'list_item_open' && firstInline[0]) markExample(token, firstInline[0]);
    // Every list item holds a paragraph, so that the app renders blocks and inline text apart.
    if (token.tag === 'p') token.hidden = false;
    if (token.children) rewriteInline(token.children, boxKind === 'model', resolveLink);
  });
  const html = markdown.renderer
    .render(tokens, markdown.options, {})
    .replace(/(<\/?(?:p|h\d|[ou]l|li|blockquote|t\w+|br)\b[^>]*>)\n/g, '$1')
    .replaceAll('\n', ' ')
    .replaceAll('<p></p>', '');
  const plainText = tokens
    .flatMap(({ children }) =>
      children
        ? [children.map(({ type, content }) => (type.endsWith('break') ? ' ' : content)).join('')]
        : [],
    )
    .join('\n');
  return { html, plainText };
}
