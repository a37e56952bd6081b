import { DOCUMENTS_BY_ID } from '../domain/legalDocuments';

const SELLER = {
  name: '見本商店',
  representative: '見本 太郎',
  address: '見本県見本市1-1',
  phone: '000-0000-0000',
  email: 'support@example.com',
};

describe('the legal documents', () => {
  it.each([
    ['terms', [SELLER.name]],
    ['privacy', [SELLER.name, SELLER.address, SELLER.email]],
    ['commerce', Object.values(SELLER)],
  ] as const)('%s names the configured seller', (documentId, details) => {
    const clauses = DOCUMENTS_BY_ID[documentId].listClauses(SELLER);
    const text = clauses.map(clause => clause.body).join('\n');

    details.forEach(detail => expect(text).toContain(detail));
  });
});
