import type { LegalDocument } from '@/domain/legal/legalDocuments';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A standalone page with no script and no external resource. */
export function renderLegalPage({ title, sections }: LegalDocument): string {
  const pageTitle = escapeHtml(`Tidebox: ${title}`);
  const body = sections.map(
    ({ heading, text }) => `<h2>${escapeHtml(heading)}</h2>\n<p>${escapeHtml(text)}</p>`,
  );
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${pageTitle}</title>
<style>
body { max-width: 40rem; margin: 2rem auto; padding: 0 1.25rem; font: 1rem/1.6 system-ui, sans-serif; }
h1 { line-height: 1.2; }
h2 { margin: 1.75rem 0 0; font-size: 1.125rem; }
p { margin: 0.25rem 0 0; overflow-wrap: anywhere; }
</style>
<h1>${pageTitle}</h1>
${body.join('\n')}
</html>
`;
}
