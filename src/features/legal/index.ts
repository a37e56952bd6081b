export { LEGAL_DOCUMENTS, type LegalDocumentId } from './domain/legalDocuments';
export { DisclaimerScreen } from './screens/DisclaimerScreen';
export { LegalDocumentScreen } from './screens/LegalDocumentScreen';
export { LicensesScreen } from './screens/LicensesScreen';
