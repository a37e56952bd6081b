import { useAppConfig } from '../../../shared/context/appConfig';
import type { ScreenProps } from '../../../shared/navigation';
import { Screen, ScrollBody, StackHeader } from '../../../shared/ui';
import { ClauseList } from '../components/ClauseList';
import { DOCUMENTS_BY_ID } from '../domain/legalDocuments';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>) {
  const { seller } = useAppConfig();
  const { title, listClauses } = DOCUMENTS_BY_ID[route.params.documentId];
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody>
        <ClauseList clauses={listClauses(seller)} />
      </ScrollBody>
    </Screen>
  );
}
