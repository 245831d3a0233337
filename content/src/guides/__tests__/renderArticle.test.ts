import { renderArticle } from '../renderArticle';

const renderHtml = (source: string) => renderArticle(source, (href) => href).html;

test('a marked blockquote becomes a box', () => {
  expect(renderHtml('> [!RULE]\n> Une *règle*.')).toBe(
    '<blockquote class="rule"><p>Une <em>règle</em>.</p></blockquote>',
  );
});

test('a blockquote without a marker is refused', () => {
  expect(() => renderHtml('> Texte')).toThrow('no box marker');
});

test('an emphasis that CommonMark does not close is refused', () => {
  expect(() => renderHtml("Je **l'**appelle")).toThrow('Unclosed emphasis');
});

test('a model keeps its line breaks', () => {
  expect(renderHtml('> [!MODEL]\n> Madame,\n> Bonjour')).toContain('Madame,<br>Bonjour');
});

test('right and wrong examples get a class', () => {
  expect(renderHtml('- ✓ Oui\n- ✗ Non')).toBe(
    '<ul><li class="right"><p>Oui</p></li><li class="wrong"><p>Non</p></li></ul>',
  );
});

test('French typography applies to text and spares literals', () => {
  expect(renderHtml("l'eau : `l'eau :`")).toBe("<p>l’eau\u00a0: <code>l'eau :</code></p>");
});

test('a superscript becomes modifier letters', () => {
  expect(renderHtml('XVII^e^')).toBe('<p>XVIIᵉ</p>');
});

test('raw HTML stays text', () => {
  expect(renderHtml('<b>x</b>')).toBe('<p>&lt;b&gt;x&lt;/b&gt;</p>');
});
