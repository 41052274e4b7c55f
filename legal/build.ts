import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createDeletionGuide, createPrivacyPolicy, createTerms } from '@/domain/legal/legalDocuments';
import { readReleaseSettings } from '@/services/readReleaseSettings';

import { renderLegalPage } from './renderLegalPage';

const outputDirectory = path.join(__dirname, 'dist');
const { operator } = readReleaseSettings();
const documentsByFileName = {
  'privacy.html': createPrivacyPolicy(operator),
  'terms.html': createTerms(operator),
  'delete-account.html': createDeletionGuide(operator),
};

mkdirSync(outputDirectory, { recursive: true });
for (const [fileName, document] of Object.entries(documentsByFileName)) {
  writeFileSync(path.join(outputDirectory, fileName), renderLegalPage(document));
}
