import { listCommerceClauses } from './commerce';
import { listPrivacyClauses } from './privacy';
import { listTermsClauses } from './terms';

export const DOCUMENTS_BY_ID = {
  terms: {
    documentId: 'terms',
    title: '利用規約',
    listClauses: listTermsClauses,
  },
  privacy: {
    documentId: 'privacy',
    title: 'プライバシーポリシー',
    listClauses: listPrivacyClauses,
  },
  commerce: {
    documentId: 'commerce',
    title: '特定商取引法に基づく表記',
    listClauses: listCommerceClauses,
  },
} as const;

export type LegalDocumentId = keyof typeof DOCUMENTS_BY_ID;

export const LEGAL_DOCUMENTS = Object.values(DOCUMENTS_BY_ID);
