import { useAppNavigation } from '../../../shared/navigation';
import { Button, Sheet, Text } from '../../../shared/ui';
import type { GlossaryTerm } from '../domain/GlossaryTerm';

interface TermSheetProps {
  term: GlossaryTerm;
  onClose: () => void;
}

export function TermSheet({ term, onClose }: TermSheetProps) {
  const navigation = useAppNavigation();

  function openGlossary() {
    onClose();
    navigation.navigate('Glossary');
  }

  return (
    <Sheet
      title={term.term}
      onClose={onClose}
      footer={
        <Button
          label="用語集を開く"
          variant="secondary"
          onPress={openGlossary}
        />
      }
    >
      <Text size="sm" color="muted-foreground">
        {term.reading}
      </Text>
      <Text>{term.definition}</Text>
    </Sheet>
  );
}
