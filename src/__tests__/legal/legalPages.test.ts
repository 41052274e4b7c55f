import { createDeletionGuide, createPrivacyPolicy, createTerms } from '@/domain/legal/legalDocuments';

import { renderLegalPage } from '../../../legal/renderLegalPage';

const OPERATOR = {
  name: 'Test operator',
  contactEmail: 'contact@example.com',
  modelProvider: 'Test provider',
};

test.each([createTerms, createPrivacyPolicy, createDeletionGuide])(
  '%p names the operator and the contact address',
  (createDocument) => {
    const page = renderLegalPage(createDocument(OPERATOR));
    expect(page).toContain(OPERATOR.name);
    expect(page).toContain(OPERATOR.contactEmail);
  },
);

test('the privacy policy names the model provider', () => {
  expect(renderLegalPage(createPrivacyPolicy(OPERATOR))).toContain(OPERATOR.modelProvider);
});

test('markup in a setting is escaped', () => {
  expect(renderLegalPage(createTerms({ ...OPERATOR, name: 'A & <B>' }))).toContain('A &#38; &#60;B&#62;');
});
